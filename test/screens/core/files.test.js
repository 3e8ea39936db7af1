import axios from 'axios';
import { once } from 'node:events';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import convertRequestBody from 'react-native/Libraries/Network/convertRequestBody';
import * as files from '../../../src/Core/files';
import { serveDownloads, SLIDE } from '../../support/downloads';
import { dialogs } from '../doubles/documentPicker';
import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
} from '../doubles/fileSystem';

const server = createServer(serveDownloads);
const request = path => ({
  url: `http://127.0.0.1:${server.address().port}${path}`,
  headers: { Authorization: 'Bearer token' },
});

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());
beforeEach(() =>
  Object.assign(dialogs, { picks: null, saves: true, saved: null }),
);

describe('picking', () => {
  afterAll(() => rmSync(CachesDirectoryPath, { recursive: true }));

  test('a whole local copy goes through axios as a file, not as JSON', async () => {
    const content = 'Name,Area';
    dialogs.picks = { name: 'doctors.csv', type: 'text/csv', content };
    const { body, ...file } = await files.pickFile({ kinds: ['csv'] });
    expect(file).toEqual({ name: 'doctors.csv', size: 9, type: 'text/csv' });

    const adapter = jest.fn(async () => ({ status: 200 }));
    await axios.post('/upload', body, { adapter });
    const { uri } = convertRequestBody(adapter.mock.lastCall[0].data);
    expect(readFileSync(fileURLToPath(uri), 'utf8')).toBe(content);
  });

  test('a file that its provider cannot deliver is refused', async () => {
    dialogs.picks = { name: 'doctors.csv', type: 'text/csv' };
    await expect(files.pickFile({ kinds: ['csv'] })).rejects.toThrow(
      'could not be read',
    );
  });

  test('cancelling gives null', async () => {
    const kinds = ['image', 'video', 'pdf'];
    expect(await files.pickFile({ kinds })).toBeNull();
  });
});

describe('exporting', () => {
  afterEach(() => expect(readdirSync(CachesDirectoryPath)).toEqual([]));

  test('text is saved for Excel under a usable name', async () => {
    expect(await files.saveText('Calls 1/4 #2.csv', 'Dr Müller,₹5')).toBe(true);
    expect(dialogs.saved).toEqual({
      name: 'Calls 1-4 #2.csv',
      text: '\uFEFFDr Müller,₹5',
    });
  });

  test('cancelling is no error', async () => {
    dialogs.saves = false;
    expect(await files.saveText('a.csv', 'a')).toBe(false);
  });

  test('a download is saved, and a refusal is not', async () => {
    await expect(
      files.saveDownload({ name: 'a.csv', ...request('/slide'), headers: {} }),
    ).rejects.toMatchObject({ status: 401, message: 'Sign in again' });
    expect(dialogs.saved).toBeNull();

    await files.saveDownload({ name: 'a.csv', ...request('/slide') });
    expect(dialogs.saved).toEqual({ name: 'a.csv', text: SLIDE });
  });
});

describe('assets', () => {
  const asset = (scope, id) => ({ scope, id, extension: 'png' });
  const fetchAsset = (which, path, onProgress) =>
    files.downloadAsset({ ...which, ...request(path), onProgress });

  test('one is there after downloading, however often it is asked for', async () => {
    const slide = asset('first', 'a');
    const onProgress = jest.fn();
    expect(await files.assetUri(slide)).toBeNull();
    await Promise.all([1, 2].map(() => fetchAsset(slide, '/slide')));
    await fetchAsset(slide, '/slide', onProgress);

    const path = fileURLToPath(await files.assetUri(slide));
    expect(readFileSync(path, 'utf8')).toBe(SLIDE);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test.each([
    ['/broken', 'The download stopped'],
    ['/missing', 'refused the download (404)'],
    ['/portal', 'a web page instead of the file'],
  ])('%s leaves nothing behind', async (path, message) => {
    await expect(fetchAsset(asset('bad', 'a'), path)).rejects.toThrow(message);
    expect(readdirSync(`${DocumentDirectoryPath}/assets/bad`)).toEqual([]);
  });

  test('clearing out keeps the listed ones and other scopes', async () => {
    const all = [asset('mine', 'a'), asset('mine', 'b'), asset('theirs', 'b')];
    await Promise.all(all.map(each => fetchAsset(each, '/slide')));
    await files.removeAssetsExcept('mine', ['a']);
    await files.removeAssetsExcept('unused', []);

    const uris = await Promise.all(all.map(files.assetUri));
    expect(uris.map(Boolean)).toEqual([true, false, true]);
  });

  test('an id cannot lead out of the folder', async () => {
    await expect(fetchAsset(asset('mine', '../a'), '/slide')).rejects.toThrow(
      'cannot be part of',
    );
  });
});

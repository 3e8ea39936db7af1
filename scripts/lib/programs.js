import { existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PATH = process.env.PATH.split(delimiter);
const DEBIAN_POSTGRES = '/usr/lib/postgresql';

export const findProgram = (names, folders = PATH) =>
  names
    .flatMap(name => folders.map(folder => join(folder, name)))
    .find(path => existsSync(path));

export const findChromium = () =>
  process.env.CHROMIUM ||
  findProgram(['chromium', 'chromium-browser', 'google-chrome']) ||
  [
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
  ].find(path => existsSync(path));

export const findFirefox = () => findProgram(['firefox-esr', 'firefox']);

// Of Debian's versions, the oldest supported one: it accepts the least SQL.
export function findPostgresProgram(name) {
  const debian = existsSync(DEBIAN_POSTGRES)
    ? readdirSync(DEBIAN_POSTGRES)
        .filter(version => Number(version) >= 15)
        .sort()
        .map(version => join(DEBIAN_POSTGRES, version, 'bin'))
    : [];
  return findProgram([name], [...debian, ...PATH]);
}

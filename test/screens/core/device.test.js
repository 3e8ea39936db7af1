import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { AppState, Linking, Share } from 'react-native';
import { v5, validate } from 'uuid';
import { z } from 'zod';
import device from '../../../src/Core/device';
import { dial } from '../../../src/Core/dial';
import { shareText } from '../../../src/Core/share';
import { setConnection } from '../doubles/netInfo';

describe('storage', () => {
  test('reads and removes more keys than one statement takes', async () => {
    const storage = device.openStorage('many');
    const keys = Array.from({ length: 2500 }, (_, n) => `key-${n}`);
    const entries = Object.fromEntries(keys.map(key => [key, `${key}!`]));
    await storage.setMany(entries);

    expect(await storage.getMany([...keys, 'absent'])).toEqual({
      ...entries,
      absent: null,
    });
    await storage.removeMany(keys.slice(1));
    expect(await storage.getAllKeys()).toEqual(['key-0']);
  });

  test('keeps stores apart, and refuses a name that is no file name', async () => {
    await device.openStorage('one').setMany({ a: '1' });
    expect(await device.openStorage('two').getAllKeys()).toEqual([]);
    expect(() => device.openStorage('../one')).toThrow('cannot name');
  });
});

test('the network is reported at the start and on each real change', () => {
  const listener = jest.fn();
  const stop = device.watchNetwork(listener);
  ['cellular', 'cellular', 'none', 'unknown'].forEach(setConnection);
  stop();
  setConnection('wifi');

  expect(listener.mock.calls.flat()).toEqual([
    { online: true, wifi: true },
    { online: true, wifi: false },
    { online: false, wifi: false },
    { online: true, wifi: false },
  ]);
});

test('only a return to the app counts as foreground', () => {
  const listener = jest.fn();
  device.watchForeground(listener);
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'background', 'active'].forEach(onChange);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('dial calls the first number in the text, and says when it cannot', async () => {
  Linking.openURL.mockResolvedValueOnce().mockRejectedValueOnce(new Error());
  await dial('Clinic: +91 (20) 5550-0100 / 5550 0101');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+912055500100');
  await expect(dial('100')).rejects.toThrow('cannot make calls');
  await expect(dial('ask reception')).rejects.toThrow('not a phone number');
});

test('shareText tells sharing from dismissing', async () => {
  jest
    .spyOn(Share, 'share')
    .mockResolvedValueOnce({ action: Share.sharedAction })
    .mockResolvedValueOnce({ action: Share.dismissedAction });
  expect(await shareText('12 calls')).toBe('shared');
  expect(await shareText('12 calls')).toBe('dismissed');
});

test('ids, hashes and schemas survive the phone build of Babel', async () => {
  expect(validate(device.newId())).toBe(true);
  // Vectors of RFC 9562 and RFC 7914.
  expect(v5('www.example.com', v5.DNS)).toBe(
    '2ed6657d-e927-568b-95e1-2665a8aea6a2',
  );
  const hash = await scryptAsync('', '', { N: 16, r: 1, p: 1, dkLen: 8 });
  expect(bytesToHex(hash)).toBe('77d6576238657b20');
  expect(z.object({ km: z.number() }).safeParse({ km: '' }).success).toBe(
    false,
  );
});

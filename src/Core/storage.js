import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { keepStorage } from './host';

// On phones each key is a parameter of one SQLite statement, which takes 999.
const KEYS_PER_CALL = 900;

const inChunks = keys =>
  Array.from({ length: Math.ceil(keys.length / KEYS_PER_CALL) }, (_, index) =>
    keys.slice(index * KEYS_PER_CALL, (index + 1) * KEYS_PER_CALL),
  );

export function openStorage(name) {
  if (!/^[a-z0-9-]+$/.test(name)) {
    throw new Error(`"${name}" cannot name a storage file.`);
  }
  keepStorage();
  const storage = createAsyncStorage(name);

  return {
    getAllKeys: () => storage.getAllKeys(),

    async getMany(keys) {
      const parts = await Promise.all(
        inChunks(keys).map(chunk => storage.getMany(chunk)),
      );
      const found = Object.assign({}, ...parts);
      return Object.fromEntries(keys.map(key => [key, found[key] ?? null]));
    },

    // Never split: callers count on all or nothing.
    setMany: entries => storage.setMany(entries),

    async removeMany(keys) {
      for (const chunk of inChunks(keys)) {
        await storage.removeMany(chunk);
      }
    },
  };
}

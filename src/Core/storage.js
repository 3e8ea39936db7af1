import { connectStorage, keepStorage } from './host';
import { reconnecting } from './reconnecting';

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
  const connected = reconnecting(() => connectStorage(name));

  return {
    getAllKeys: () => connected(storage => storage.getAllKeys()),

    async getMany(keys) {
      const parts = await Promise.all(
        inChunks(keys).map(chunk =>
          connected(storage => storage.getMany(chunk)),
        ),
      );
      const found = Object.assign({}, ...parts);
      return Object.fromEntries(keys.map(key => [key, found[key] ?? null]));
    },

    // Never split: callers count on all or nothing.
    setMany: entries => connected(storage => storage.setMany(entries)),

    async removeMany(keys) {
      for (const chunk of inChunks(keys)) {
        await connected(storage => storage.removeMany(chunk));
      }
    },
  };
}

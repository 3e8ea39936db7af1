// SQLite binds at most 999 parameters, one for each key.
const MAX_KEYS = 999;
// Android reads rows through a 2 MB window. The app stays well inside it.
const MAX_VALUE_BYTES = 500 * 1024;

const databases = new Map();

export const wipeStorage = () => databases.forEach(rows => rows.clear());

function checkKeys(keys) {
  if (keys.length > MAX_KEYS) {
    throw new Error('too many SQL variables');
  }
}

function checkValue(value) {
  if (typeof value !== 'string') {
    throw new TypeError('AsyncStorage stores only strings');
  }
  if (Buffer.byteLength(value) > MAX_VALUE_BYTES) {
    throw new Error('Row too big to fit into CursorWindow');
  }
}

export function createAsyncStorage(name) {
  const rows = databases.get(name) ?? new Map();
  databases.set(name, rows);
  return {
    getAllKeys: async () => [...rows.keys()],
    async getMany(keys) {
      checkKeys(keys);
      return Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null]));
    },
    async setMany(entries) {
      Object.values(entries).forEach(checkValue);
      Object.entries(entries).forEach(([key, value]) => rows.set(key, value));
    },
    async removeMany(keys) {
      checkKeys(keys);
      keys.forEach(key => rows.delete(key));
    },
  };
}

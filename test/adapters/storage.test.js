import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { openStorage } from '../../src/adapters/native/storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

/** A database with the limit of Android 11's SQLite. */
function oldAndroidDatabase() {
  const rows = new Map();
  const bound = keys => {
    if (keys.length > 999) {
      throw new Error('too many SQL variables');
    }
    return keys;
  };
  return {
    getAllKeys: async () => [...rows.keys()],
    getMany: async keys =>
      Object.fromEntries(bound(keys).map(key => [key, rows.get(key) ?? null])),
    setMany: jest.fn(async entries =>
      bound(Object.keys(entries)).forEach(key => rows.set(key, entries[key])),
    ),
    removeMany: async keys => bound(keys).forEach(key => rows.delete(key)),
  };
}

const records = count =>
  Object.fromEntries(
    Array.from({ length: count }, (_, n) => [`record/${n}`, `value ${n}`]),
  );

let database;
let storage;

beforeEach(() => {
  database = oldAndroidDatabase();
  createAsyncStorage.mockReturnValue(database);
  storage = openStorage('goline');
});

test('thousands of records are written, read and removed on an older Android', async () => {
  const entries = records(2500);
  const keys = Object.keys(entries);
  await storage.setMany(entries);
  expect(await storage.getAllKeys()).toEqual(keys);
  expect(await storage.getMany(keys)).toEqual(entries);
  await storage.removeMany(keys.slice(1));
  expect(await storage.getAllKeys()).toEqual(['record/0']);
});

test('up to 999 keys are one write', async () => {
  await storage.setMany(records(999));
  expect(database.setMany).toHaveBeenCalledTimes(1);
});

test('a failed write says what to do, and nothing behind it is written', async () => {
  const cause = new Error('SQLITE_FULL');
  database.setMany.mockRejectedValueOnce(cause);
  await expect(storage.setMany(records(1500))).rejects.toMatchObject({
    message: expect.stringContaining('Free some space'),
    cause,
  });
  expect(await storage.getAllKeys()).toEqual([]);
});

test('a failed read is not passed off as empty', async () => {
  database.getMany = () => Promise.reject(new Error('SQLITE_IOERR'));
  await expect(storage.getMany(['a'])).rejects.toThrow('could not be read');
});

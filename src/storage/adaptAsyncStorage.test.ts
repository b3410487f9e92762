import {
  clearAllMockStorages,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage/jest';
import { adaptAsyncStorage } from './adaptAsyncStorage';

const ENTRIES = new Map(
  Array.from({ length: 1200 }, (_value, index) => [`key-${index}`, `value-${index}`]),
);

async function createFilledStorage() {
  const asyncStorage = createAsyncStorage('test');
  await asyncStorage.setMany(Object.fromEntries(ENTRIES));
  return { asyncStorage, storage: adaptAsyncStorage(asyncStorage) };
}

afterEach(() => clearAllMockStorages());

it('reads every entry', async () => {
  const { storage } = await createFilledStorage();

  await expect(storage.getAll()).resolves.toEqual(ENTRIES);
});

it('reads at most 500 keys in a call', async () => {
  const { asyncStorage, storage } = await createFilledStorage();
  const getMany = jest.spyOn(asyncStorage, 'getMany');

  await storage.getAll();

  expect(getMany.mock.calls.map(([keys]) => keys.length)).toEqual([500, 500, 200]);
});

it('rejects the whole read when one call fails', async () => {
  const { asyncStorage, storage } = await createFilledStorage();
  jest.spyOn(asyncStorage, 'getMany').mockRejectedValueOnce(new Error('The database is locked.'));

  await expect(storage.getAll()).rejects.toThrow('The database is locked.');
});

it('removes at most 500 keys in a call', async () => {
  const { asyncStorage, storage } = await createFilledStorage();
  const removeMany = jest.spyOn(asyncStorage, 'removeMany');

  await storage.removeMany([...ENTRIES.keys()]);

  expect(removeMany.mock.calls.map(([keys]) => keys.length)).toEqual([500, 500, 200]);
});

it('writes the entries of setMany in one call', async () => {
  const { asyncStorage, storage } = await createFilledStorage();
  const setMany = jest.spyOn(asyncStorage, 'setMany');

  await storage.setMany(new Map(Object.entries({ first: '1', second: '2' })));

  expect(setMany.mock.calls).toEqual([[{ first: '1', second: '2' }]]);
});

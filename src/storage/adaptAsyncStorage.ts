import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { splitIntoBatches } from '../domain/splitIntoBatches';
import type { KeyValueStorage } from '../platform/KeyValueStorage';

/** AsyncStorage binds one SQL variable per key, and SQLite on older Android allows 999. */
const MAX_KEYS_PER_CALL = 500;

/** `asyncStorage` must come from `createAsyncStorage`: the default export's writes are not atomic. */
export function adaptAsyncStorage(asyncStorage: AsyncStorage): KeyValueStorage {
  return {
    maxEntriesPerWrite: MAX_KEYS_PER_CALL,
    async getAll() {
      const batches = splitIntoBatches(await asyncStorage.getAllKeys(), MAX_KEYS_PER_CALL);
      const results = await Promise.all(batches.map((keys) => asyncStorage.getMany(keys)));
      const values = new Map<string, string>();
      for (const result of results) {
        for (const key in result) {
          const value = result[key];
          if (typeof value === 'string') values.set(key, value);
        }
      }
      return values;
    },
    setMany: (entries) => asyncStorage.setMany(Object.fromEntries(entries)),
    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
        await asyncStorage.removeMany(batch);
      }
    },
  };
}

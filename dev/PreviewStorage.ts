import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../src/platform/KeyValueStorage';
import { adaptAsyncStorage } from '../src/storage/adaptAsyncStorage';

export const STORAGE_CONDITIONS = [
  'working',
  'writeFailing',
  'readFailing',
  'readPending',
] as const;

/** AsyncStorage on IndexedDB, with faults to switch on. */
export class PreviewStorage implements KeyValueStorage {
  private readonly storage: KeyValueStorage;
  condition: (typeof STORAGE_CONDITIONS)[number] = 'working';

  constructor(databaseName: string) {
    this.storage = adaptAsyncStorage(createAsyncStorage(databaseName));
  }

  async getAll() {
    this.failIf('readFailing');
    if (this.condition === 'readPending') await new Promise(() => undefined);
    return this.storage.getAll();
  }

  async setMany(entries: ReadonlyMap<string, string>) {
    this.failIf('writeFailing');
    await this.storage.setMany(entries);
  }

  async removeMany(keys: readonly string[]) {
    this.failIf('writeFailing');
    await this.storage.removeMany(keys);
  }

  private failIf(condition: PreviewStorage['condition']) {
    if (this.condition === condition) throw new Error(`The storage condition is ${condition}.`);
  }
}

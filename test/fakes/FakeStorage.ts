import type { KeyValueStorage } from '../../src/platform/KeyValueStorage';

export class FakeStorage implements KeyValueStorage {
  readonly maxEntriesPerWrite = 500;
  readonly values: Map<string, string>;
  /** The keys of each successful `setMany` call. */
  readonly writtenKeys: string[][] = [];
  isReadFailing = false;
  isWriteFailing = false;

  constructor(values: Iterable<[string, string]> = []) {
    this.values = new Map(values);
  }

  getAll(): Promise<ReadonlyMap<string, string>> {
    if (this.isReadFailing) return Promise.reject(new Error('FakeStorage: isReadFailing is set.'));
    return Promise.resolve(new Map(this.values));
  }

  setMany(entries: ReadonlyMap<string, string>): Promise<void> {
    return this.runWrite(() => {
      entries.forEach((value, key) => this.values.set(key, value));
      this.writtenKeys.push([...entries.keys()]);
    });
  }

  removeMany(keys: readonly string[]): Promise<void> {
    return this.runWrite(() => keys.forEach((key) => this.values.delete(key)));
  }

  private runWrite(write: () => void): Promise<void> {
    if (this.isWriteFailing) {
      return Promise.reject(new Error('FakeStorage: isWriteFailing is set.'));
    }
    write();
    return Promise.resolve();
  }
}

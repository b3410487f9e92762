import type { KeyValueStorage } from '../platform/KeyValueStorage';
import { SYNC_STATE_KEY } from './storageFormat';

/** The new value of each key; `null` removes the key. */
export type StorageEntries = Map<string, string | null>;

export type WriteResult = { isPersisted: true } | { isPersisted: false; error: unknown };

/**
 * Splits `entries` into storage calls. The sync state is in the last one, so after a kill between
 * two calls sync repeats its work from the old change token.
 */
function splitIntoCalls(entries: StorageEntries, maxEntryCount = Infinity) {
  const removedKeys: string[] = [];
  const valueBatches: Map<string, string>[] = [];
  let batch = new Map<string, string>();
  entries.forEach((value, key) => {
    if (value === null) removedKeys.push(key);
    else if (key !== SYNC_STATE_KEY) batch.set(key, value);
    if (batch.size === maxEntryCount) {
      valueBatches.push(batch);
      batch = new Map();
    }
  });
  const syncState = entries.get(SYNC_STATE_KEY);
  if (typeof syncState === 'string') batch.set(SYNC_STATE_KEY, syncState);
  if (batch.size > 0) valueBatches.push(batch);
  return { removedKeys, valueBatches };
}

/**
 * Runs writes in order. The entries of a failed write stay pending and join the next write, so a
 * later entry, such as a change token, is never stored without the entries before it.
 */
export class StorageWriter {
  private pendingEntries: StorageEntries = new Map();
  private lastWrite = Promise.resolve(true);

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onResult: (result: WriteResult) => void,
  ) {}

  /** Takes ownership of `entries`. Resolves to true once they are stored, and to false if not yet. */
  write(entries: StorageEntries): Promise<boolean> {
    if (this.pendingEntries.size === 0) this.pendingEntries = entries;
    else entries.forEach((value, key) => this.pendingEntries.set(key, value));
    return this.flush();
  }

  /** Writes the pending entries, and resolves to true when they are stored. */
  flush(): Promise<boolean> {
    this.lastWrite = this.lastWrite.then(() => this.writePendingEntries());
    return this.lastWrite;
  }

  private async writePendingEntries(): Promise<boolean> {
    const entries = this.pendingEntries;
    if (entries.size === 0) return true;
    this.pendingEntries = new Map();

    const { removedKeys, valueBatches } = splitIntoCalls(entries, this.storage.maxEntriesPerWrite);
    try {
      if (removedKeys.length > 0) await this.storage.removeMany(removedKeys);
      for (const values of valueBatches) await this.storage.setMany(values);
    } catch (error) {
      this.pendingEntries = new Map([...entries, ...this.pendingEntries]);
      this.onResult({ isPersisted: false, error });
      return false;
    }
    this.onResult({ isPersisted: true });
    return true;
  }
}

export interface KeyValueStorage {
  /** The most entries that one `setMany` takes. Absent where there is no limit. */
  readonly maxEntriesPerWrite?: number;
  /** Returns every key with its value. Rejects when storage cannot be read. */
  getAll(): Promise<ReadonlyMap<string, string>>;
  /** Writes all of `entries` or none of them. */
  setMany(entries: ReadonlyMap<string, string>): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
}

import * as v from 'valibot';
import { isJsonObject } from '../../../src/domain/reminderSchema';
import type { KeyValueStorage } from '../../../src/platform/KeyValueStorage';
import type { HostBridge } from '../../bridge/HostBridge';

const entriesSchema = v.array(v.tuple([v.string(), v.string()]));

function parseDataFile(contents: string): Map<string, string> {
  const data: unknown = JSON.parse(contents);
  if (!isJsonObject(data)) throw new Error('The data file is not a JSON object.');
  return new Map(v.parse(entriesSchema, Object.entries(data)));
}

/** Keeps all keys in the host's data file, as one JSON object of strings. */
export class FileStorage implements KeyValueStorage {
  /** The contents of the file. `null` until it has been read, so that a bad file is never replaced. */
  private values: ReadonlyMap<string, string> | null = null;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly bridge: HostBridge) {}

  getAll(): Promise<ReadonlyMap<string, string>> {
    return this.runInOrder(async () => {
      const contents = await this.bridge.sendRequest('readDataFile');
      this.values = contents === null ? new Map() : parseDataFile(contents);
      return this.values;
    });
  }

  setMany(entries: ReadonlyMap<string, string>): Promise<void> {
    return this.updateFile((values) => entries.forEach((value, key) => values.set(key, value)));
  }

  removeMany(keys: readonly string[]): Promise<void> {
    return this.updateFile((values) => keys.forEach((key) => values.delete(key)));
  }

  private updateFile(applyChange: (values: Map<string, string>) => void): Promise<void> {
    return this.runInOrder(async () => {
      if (!this.values) throw new Error('The data file must be read before it is written.');
      const values = new Map(this.values);
      applyChange(values);
      const contents = JSON.stringify(Object.fromEntries(values));
      await this.bridge.sendRequest('writeDataFile', { contents });
      this.values = values;
    });
  }

  /** Runs `operation` after the previous one, whether that succeeded or failed. */
  private runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }
}

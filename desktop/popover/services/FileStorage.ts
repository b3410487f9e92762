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

function serializeMember(key: string, value: string): string {
  return `${JSON.stringify(key)}:${JSON.stringify(value)}`;
}

/** Keeps all keys in the host's data file, as one JSON object of strings. */
export class FileStorage implements KeyValueStorage {
  /**
   * The JSON text of each member by key, so that a write serializes only what changed. `null` until
   * the file has been read, so that a bad file is never replaced.
   */
  private members: ReadonlyMap<string, string> | null = null;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly bridge: HostBridge) {}

  getAll(): Promise<ReadonlyMap<string, string>> {
    return this.runInOrder(async () => {
      const contents = await this.bridge.sendRequest('readDataFile');
      const values = parseDataFile(contents ?? '{}');
      this.members = new Map(
        Array.from(values, ([key, value]) => [key, serializeMember(key, value)]),
      );
      return values;
    });
  }

  setMany(entries: ReadonlyMap<string, string>): Promise<void> {
    return this.updateFile((members) =>
      entries.forEach((value, key) => members.set(key, serializeMember(key, value))),
    );
  }

  removeMany(keys: readonly string[]): Promise<void> {
    return this.updateFile((members) => keys.forEach((key) => members.delete(key)));
  }

  private updateFile(applyChange: (members: Map<string, string>) => void): Promise<void> {
    return this.runInOrder(async () => {
      if (!this.members) throw new Error('The data file must be read before it is written.');
      const members = new Map(this.members);
      applyChange(members);
      const contents = `{${[...members.values()].join(',')}}`;
      await this.bridge.sendRequest('writeDataFile', { contents });
      this.members = members;
    });
  }

  /** Runs `operation` after the previous one, whether that succeeded or failed. */
  private runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }
}

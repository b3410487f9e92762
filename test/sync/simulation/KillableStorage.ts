import { FakeStorage } from '../../fakes/FakeStorage';
import type { Oracle } from './Oracle';

/** A `FakeStorage` that reports its writes to the oracle, and can end its process at any of them. */
export class KillableStorage extends FakeStorage {
  /** `writeIndex` counts from the next call of `setMany` or `removeMany`. */
  scheduledKill: { writeIndex: number; isWriteStored: boolean } | null = null;
  isKilled = false;

  constructor(
    values: Iterable<[string, string]>,
    private readonly oracle: Oracle,
    private readonly onKill: () => void,
  ) {
    super(values);
  }

  override setMany(entries: ReadonlyMap<string, string>): Promise<void> {
    return this.writeUnlessKilled(async () => {
      await super.setMany(entries);
      this.oracle.recordStorageWrite(entries);
    });
  }

  override removeMany(keys: readonly string[]): Promise<void> {
    return this.writeUnlessKilled(() => super.removeMany(keys));
  }

  /** After a kill, no write settles. */
  private writeUnlessKilled(write: () => Promise<void>): Promise<void> {
    const kill = this.scheduledKill;
    if (kill?.writeIndex === 0) {
      this.scheduledKill = null;
      this.isKilled = true;
      if (kill.isWriteStored && !this.isWriteFailing) void write();
      this.onKill();
    } else if (kill) {
      this.scheduledKill = { ...kill, writeIndex: kill.writeIndex - 1 };
    }
    return this.isKilled ? new Promise(() => undefined) : write();
  }
}

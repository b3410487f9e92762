import type { Reminder } from '../../src/domain/reminder';
import type { ChangePage, CloudStore, PushResult } from '../../src/platform/CloudStore';
import { HandlerList } from '../../src/services/HandlerList';
import { CloudError } from '../../src/services/sync/CloudError';
import { FakeCloud } from './FakeCloud';

/** One device's connection to a `FakeCloud`. */
export class FakeCloudStore implements CloudStore {
  private readonly handlers = new HandlerList<[], Promise<void>>();
  readonly onChange = this.handlers.add;
  isSignedOut = false;
  /** While set, each call that needs the network rejects with it. */
  failure: CloudError | null = null;
  /** The delay before each call that needs the network takes effect. */
  latencyMs = 0;
  receivesChangeEvents = true;

  /** Assign another `cloud` to switch the account. */
  constructor(public cloud = new FakeCloud()) {
    cloud.changeHandlers.add((sender) => {
      if (this.receivesChangeEvents && this.cloud === cloud && sender !== this)
        void this.emitChange();
    });
  }

  isSignedIn(): Promise<boolean> {
    return Promise.resolve(!this.isSignedOut);
  }

  getAccountId(): Promise<string> {
    return Promise.resolve(this.cloud.accountId);
  }

  ensureZone(): Promise<string> {
    return this.sendRequest(() => this.cloud.ensureZone());
  }

  push(records: readonly Reminder[]): Promise<PushResult[]> {
    return this.sendRequest(() => {
      const results = records.map((record) => this.cloud.saveRecord(record));
      this.cloud.changeHandlers.callAll(this);
      return results;
    });
  }

  pullChanges(since: string | null): Promise<ChangePage> {
    return this.sendRequest(() => this.cloud.getChanges(since));
  }

  purge(tombstones: readonly Reminder[]): Promise<void> {
    return this.sendRequest(() =>
      tombstones.forEach((tombstone) => this.cloud.purgeRecord(tombstone)),
    );
  }

  /** Saves `records` as another device would. Resolves when this device has handled the event. */
  async deliverRemoteChanges(records: readonly Reminder[]) {
    this.cloud.ensureZone();
    records.forEach((record) => this.cloud.saveRecord(record));
    await this.emitChange();
  }

  async emitChange() {
    await Promise.all(this.handlers.callAll());
  }

  /** Takes the device offline: calls fail and no event arrives. */
  disconnect() {
    this.failure = new CloudError('unavailable', 'The device is offline.');
    this.receivesChangeEvents = false;
  }

  reconnect() {
    this.failure = null;
    this.receivesChangeEvents = true;
  }

  private async sendRequest<Result>(request: () => Result): Promise<Result> {
    if (this.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
    if (this.failure) throw this.failure;
    if (this.isSignedOut) throw new CloudError('signedOut', 'isSignedOut is set.');
    return request();
  }
}

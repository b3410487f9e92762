import type { Reminder } from '../../src/domain/reminder';
import type { ChangePage, CloudStore, PushResult } from '../../src/platform/CloudStore';
import type { Unsubscribe } from '../../src/platform/Unsubscribe';
import { HandlerList } from '../../src/services/HandlerList';
import { CloudError } from '../../src/services/sync/CloudError';
import { FakeCloud } from './FakeCloud';
import { waitForDelay } from './waitForDelay';

/** One device's connection to a `FakeCloud`. */
export class FakeCloudStore implements CloudStore {
  private readonly handlers = new HandlerList<[], Promise<void>>();
  private unsubscribe: Unsubscribe | undefined;
  readonly onChange = this.handlers.add;
  isSignedOut = false;
  /** While set, each call that needs the network rejects with it. */
  failure: CloudError | null = null;
  /** The delay before each call that needs the network takes effect. */
  latencyMs = 0;
  receivesChangeEvents = true;

  constructor(public cloud = new FakeCloud()) {
    this.subscribeTo(cloud);
  }

  isSignedIn(): Promise<boolean> {
    return Promise.resolve(!this.isSignedOut);
  }

  getAccountId(): Promise<string> {
    return Promise.resolve(this.cloud.accountId);
  }

  ensureZone(): Promise<string> {
    return this.sendRequest((cloud) => cloud.ensureZone());
  }

  push(records: readonly Reminder[]): Promise<PushResult[]> {
    return this.sendRequest((cloud) => {
      const results = records.map((record) => cloud.saveRecord(record));
      cloud.changeHandlers.callAll(this);
      return results;
    });
  }

  pullChanges(since: string | null): Promise<ChangePage> {
    return this.sendRequest((cloud) => cloud.getChanges(since));
  }

  purge(tombstones: readonly Reminder[]): Promise<void> {
    return this.sendRequest((cloud) => {
      tombstones.forEach((tombstone) => cloud.purgeRecord(tombstone));
      cloud.changeHandlers.callAll(this);
    });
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

  /** Signs in to the account of `cloud`. Resolves when this device has handled the event. */
  async switchAccount(cloud: FakeCloud) {
    this.cloud = cloud;
    this.subscribeTo(cloud);
    await this.emitChange();
  }

  /** A request goes to the account that is signed in when it is sent. */
  protected async sendRequest<Result>(request: (cloud: FakeCloud) => Result): Promise<Result> {
    const { cloud } = this;
    if (this.latencyMs > 0) await waitForDelay(this.latencyMs);
    if (this.failure) throw this.failure;
    if (this.isSignedOut) throw new CloudError('signedOut', 'isSignedOut is set.');
    return request(cloud);
  }

  private subscribeTo(cloud: FakeCloud) {
    this.unsubscribe?.();
    this.unsubscribe = cloud.changeHandlers.add((sender) => {
      if (this.receivesChangeEvents && this.cloud === cloud && sender !== this) {
        void this.emitChange();
      }
    });
  }
}

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { Reminder } from '../src/domain/reminder';
import type { FakeCloudState } from '../test/fakes/FakeCloud';
import { FakeCloudStore } from '../test/fakes/FakeCloudStore';

/** A `FakeCloudStore` whose cloud survives a reload and is shared by the tabs with the same `name`. */
export class SharedCloudStore extends FakeCloudStore {
  private readonly storage: AsyncStorage;
  private readonly channel: BroadcastChannel;
  private loadedRevision: string | null = null;

  constructor(private readonly name: string) {
    super();
    this.storage = createAsyncStorage(name);
    this.channel = new BroadcastChannel(name);
    this.channel.onmessage = () => void this.emitChange();
  }

  override ensureZone() {
    return this.runWrite(() => super.ensureZone());
  }

  override push(records: readonly Reminder[]) {
    return this.runWrite(() => super.push(records));
  }

  override purge(tombstones: readonly Reminder[]) {
    return this.runWrite(() => super.purge(tombstones));
  }

  override pullChanges(since: string | null) {
    return this.runOnLatestState(() => super.pullChanges(since));
  }

  private async runOnLatestState<Result>(request: () => Promise<Result>): Promise<Result> {
    return await navigator.locks.request(this.name, async () => {
      const revision = await this.storage.getItem('revision');
      const json = revision === this.loadedRevision ? null : await this.storage.getItem('state');
      if (json !== null) this.cloud.state = JSON.parse(json) as FakeCloudState;
      this.loadedRevision = revision;
      return request();
    });
  }

  private runWrite<Result>(request: () => Promise<Result>): Promise<Result> {
    return this.runOnLatestState(async () => {
      const result = await request();
      const revision = crypto.randomUUID();
      await this.storage.setMany({ revision, state: JSON.stringify(this.cloud.state) });
      this.loadedRevision = revision;
      this.channel.postMessage(revision);
      return result;
    });
  }
}

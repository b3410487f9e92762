import type { ChangePage } from '../../../src/platform/CloudStore';
import { CloudError } from '../../../src/services/sync/CloudError';
import type { FakeCloud } from '../../fakes/FakeCloud';
import { FakeCloudStore } from '../../fakes/FakeCloudStore';
import { waitForDelay } from '../../fakes/waitForDelay';
import type { CallFault } from './scenarioArbitrary';

/** A `FakeCloudStore` that applies one fault to each of its next calls. */
export class FaultyCloudStore extends FakeCloudStore {
  private readonly deliveredRecords: unknown[] = [];
  private repeatedRecords: unknown[] = [];
  callFaults: CallFault[] = [];

  constructor(
    private readonly ownCloud: FakeCloud,
    private readonly otherCloud: FakeCloud,
  ) {
    super(ownCloud);
  }

  /** Makes the next page repeat every version that this device has pulled, outdated ones too. */
  redeliverRecords() {
    this.repeatedRecords = [...this.deliveredRecords];
    void this.emitChange();
  }

  override async pullChanges(since: string | null): Promise<ChangePage> {
    if (this.cloud !== this.ownCloud) return super.pullChanges(since);
    const page = await super.pullChanges(since);
    this.deliveredRecords.push(...page.records);
    return { ...page, records: [...page.records, ...this.repeatedRecords.splice(0)] };
  }

  protected override async sendRequest<Result>(
    request: (cloud: FakeCloud) => Result,
  ): Promise<Result> {
    // Rejects while offline. A request that has left the device arrives even after a kill.
    const cloud = await super.sendRequest((signedInCloud) => signedInCloud);
    const deliverRequest = async () => request(cloud);
    const fault = this.callFaults.shift() ?? { type: 'none' };

    switch (fault.type) {
      case 'delayRequest':
        return waitForDelay(fault.delayMs).then(deliverRequest);
      case 'delayResponse':
        return deliverRequest().finally(() => waitForDelay(fault.delayMs));
      case 'loseResponse':
        await deliverRequest();
        throw new CloudError('unavailable', 'The response was lost.');
      case 'duplicateRequest':
        void Promise.allSettled([waitForDelay(fault.delayMs).then(deliverRequest)]);
        return deliverRequest();
      case 'expireTokens':
        this.ownCloud.expireTokens();
        return deliverRequest();
      case 'loseZone':
        this.ownCloud.loseZone();
        return deliverRequest();
      case 'switchAccount':
        this.cloud = this.otherCloud;
        return deliverRequest();
      case 'none':
        return deliverRequest();
    }
  }
}

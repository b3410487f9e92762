import { HandlerList } from '../../src/services/HandlerList';
import type {
  AccountStatus,
  CloudKitClient,
  CloudKitError,
  CloudKitEvent,
  CloudKitOperationName,
  CloudKitOperations,
  CloudKitRecord,
  CloudKitResult,
  EmptyObject,
} from '../../src/services/sync/cloudKit/CloudKitClient';

type Input<Name extends CloudKitOperationName> = CloudKitOperations[Name]['input'];
type Operations = {
  [Name in CloudKitOperationName]: (
    input: Input<Name>,
  ) => CloudKitResult<CloudKitOperations[Name]['output']>;
};

/** The latest change of one record. `record` is `null` after a delete. */
interface Change {
  sequence: number;
  record: CloudKitRecord | null;
}

function buildErrorResult(code: CloudKitError['code']) {
  return { error: { code, message: `CKError.${code}` } };
}

/** The server side of one iCloud account. Each device reaches it through a `FakeCloudKitClient`. */
export class FakeCloudKitAccount implements Omit<Operations, 'getAccountStatus'> {
  private changes = new Map<string, Change>();
  private lastSequence = 0;
  /** A new zone keeps it, because CloudKit does not promise to refuse an earlier zone's token. */
  private tokenEpoch = 0;
  private zoneErrorCode: 'zoneNotFound' | 'userDeletedZone' | null = 'zoneNotFound';
  readonly pushHandlers = new HandlerList<[sender: unknown]>();
  hasSubscription = false;
  isFull = false;
  maxRecordsPerRequest = 400;

  constructor(private readonly userRecordName = '_user-1') {}

  fetchUserRecordName() {
    return { value: this.userRecordName };
  }

  saveZone() {
    this.zoneErrorCode = null;
    return { value: {} };
  }

  saveSubscription() {
    if (this.zoneErrorCode) return buildErrorResult(this.zoneErrorCode);
    this.hasSubscription = true;
    return { value: {} };
  }

  fetchRecords({ recordNames }: Input<'fetchRecords'>) {
    const items = recordNames.map((recordName) => ({ recordName }));
    return this.runBatch<{ recordName: string }, CloudKitRecord>(items, ({ recordName }) => {
      const record = this.findRecord(recordName);
      return record ? { value: record } : buildErrorResult('unknownItem');
    });
  }

  /** Applies the save policy `ifServerRecordUnchanged`. */
  saveRecords({ records }: Input<'saveRecords'>) {
    return this.runBatch(records, ({ recordName, payload, systemFields }) => {
      const serverRecord = this.findRecord(recordName);
      if (systemFields !== serverRecord?.systemFields) {
        return buildErrorResult(serverRecord ? 'serverRecordChanged' : 'unknownItem');
      }
      if (this.isFull) return buildErrorResult('quotaExceeded');
      this.writePayload(recordName, payload);
      return { value: {} };
    });
  }

  deleteRecords({ recordNames }: Input<'deleteRecords'>) {
    const items = recordNames.map((recordName) => ({ recordName }));
    return this.runBatch(items, ({ recordName }) => {
      if (this.findRecord(recordName)) this.writePayload(recordName, null);
      return { value: {} };
    });
  }

  fetchChanges({ changeToken, resultsLimit }: Input<'fetchChanges'>) {
    if (this.zoneErrorCode) return buildErrorResult(this.zoneErrorCode);
    const [epoch = this.tokenEpoch, sinceSequence = 0] = changeToken?.split('/').map(Number) ?? [];
    if (epoch !== this.tokenEpoch) return buildErrorResult('changeTokenExpired');

    const changes = [...this.changes].filter(([, { sequence }]) => sequence > sinceSequence);
    const page = changes.slice(0, resultsLimit);
    return {
      value: {
        records: page.flatMap(([, { record }]) => record ?? []),
        deletedRecordNames: page.filter(([, { record }]) => !record).map(([name]) => name),
        changeToken: `${epoch}/${page[page.length - 1]?.[1].sequence ?? sinceSequence}`,
        moreComing: changes.length > page.length,
      },
    };
  }

  findRecord(recordName: string): CloudKitRecord | null {
    return this.changes.get(recordName)?.record ?? null;
  }

  /** Stores `payload` under a new change tag without any check. `null` deletes the record. */
  writePayload(recordName: string, payload: string | null) {
    this.lastSequence += 1;
    const systemFields = `tag-${this.lastSequence}`;
    const record = payload === null ? null : { recordName, payload, systemFields };
    // Deleting first moves the key to the end, so that the map stays in the order of the changes.
    this.changes.delete(recordName);
    this.changes.set(recordName, { sequence: this.lastSequence, record });
  }

  expireTokens() {
    this.tokenEpoch += 1;
  }

  /** Requests for the zone fail with `errorCode` until it is saved again. */
  deleteZone(errorCode: 'zoneNotFound' | 'userDeletedZone') {
    this.zoneErrorCode = errorCode;
    this.hasSubscription = false;
    this.changes.clear();
  }

  private runBatch<Item extends { recordName: string }, Value = EmptyObject>(
    items: Item[],
    runItem: (item: Item) => CloudKitResult<Value>,
  ) {
    if (items.length > this.maxRecordsPerRequest) return buildErrorResult('limitExceeded');
    const results: Record<string, CloudKitResult<Value>> = {};
    for (const item of items) {
      // CloudKit reports a missing zone on each record, not on the request.
      const { zoneErrorCode } = this;
      results[item.recordName] = zoneErrorCode ? buildErrorResult(zoneErrorCode) : runItem(item);
    }
    return { value: results };
  }
}

/** One device's native client. It follows Apple's documentation, not an observed server. */
export class FakeCloudKitClient implements CloudKitClient {
  private readonly handlers = new HandlerList<[CloudKitEvent], Promise<void>>();
  readonly onEvent = this.handlers.add;
  accountStatus: AccountStatus = 'available';
  /** The names of the operations performed, in order. */
  operationNames: CloudKitOperationName[] = [];
  /** While set, each operation that needs the network fails with it. */
  error: CloudKitError | null = null;
  /** Each runs before the operation of its name. A result that it returns replaces the operation. */
  interceptors: Partial<Record<CloudKitOperationName, () => unknown>> = {};

  /** Assign another `account` to switch the account. */
  constructor(public account = new FakeCloudKitAccount()) {
    account.pushHandlers.add((sender) => {
      if (sender !== this && this.account === account) void this.emitEvent('recordsChanged');
    });
  }

  async performOperation(name: CloudKitOperationName, inputJson: string): Promise<string> {
    this.operationNames.push(name);
    const result = (await this.interceptors[name]?.()) ?? this.runOperation(name, inputJson);
    return JSON.stringify(result);
  }

  async emitEvent(event: CloudKitEvent) {
    await Promise.all(this.handlers.callAll(event));
  }

  private runOperation(name: CloudKitOperationName, inputJson: string): CloudKitResult<unknown> {
    if (name === 'getAccountStatus') return { value: this.accountStatus };
    if (this.accountStatus !== 'available') return buildErrorResult('notAuthenticated');
    if (this.error) return { error: this.error };

    const result = this.account[name](JSON.parse(inputJson));
    const isWrite = name === 'saveRecords' || name === 'deleteRecords';
    if (isWrite && this.account.hasSubscription) this.account.pushHandlers.callAll(this);
    return result;
  }
}

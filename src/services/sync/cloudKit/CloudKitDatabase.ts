import { splitIntoBatches } from '../../../domain/splitIntoBatches';
import { CloudError } from '../CloudError';
import type {
  CloudKitClient,
  CloudKitError,
  CloudKitOperationName,
  CloudKitOperations,
  CloudKitRecord,
  CloudKitResult,
  RecordResults,
} from './CloudKitClient';
import { toCloudError } from './toCloudError';

/** CloudKit accepts about 400 records and 2 MB in a request, and can lower either limit. */
export const MAX_RECORDS_PER_REQUEST = 200;

/** Failures of the whole request, which CloudKit can also report on each of its records. */
const REQUEST_ERROR_CODES: CloudKitError['code'][] = [
  'limitExceeded',
  'notAuthenticated',
  'userDeletedZone',
  'zoneNotFound',
];

type Input<Name extends CloudKitOperationName> = CloudKitOperations[Name]['input'];
type Output<Name extends CloudKitOperationName> = CloudKitOperations[Name]['output'];
type BatchResult<Value> = CloudKitResult<RecordResults<Value>>;

/** Returns the value of `result`, or throws its error as a `CloudError`. */
export function unwrapResult<Value>(result: CloudKitResult<Value>): Value {
  if ('error' in result) throw toCloudError(result.error);
  return result.value;
}

export function hasErrorCode(result: CloudKitResult<unknown>, ...codes: CloudKitError['code'][]) {
  return 'error' in result && codes.includes(result.error.code);
}

export function getRecordResult<Value>(results: RecordResults<Value>, recordName: string) {
  const result = results[recordName];
  if (result) return result;
  throw new CloudError('unavailable', `CloudKit returned no result for recordName ${recordName}.`);
}

function findRequestError<Value>(batchResult: BatchResult<Value>): CloudKitError | undefined {
  if ('error' in batchResult) return batchResult.error;
  return Object.values(batchResult.value)
    .flatMap((result) => ('error' in result ? [result.error] : []))
    .find(({ code }) => REQUEST_ERROR_CODES.includes(code));
}

/** Sends `items` in order, and halves a batch that CloudKit refuses as too large. */
async function sendInBatches<Item, Value>(
  items: Item[],
  sendBatch: (batch: Item[]) => Promise<BatchResult<Value>>,
  batchSize = MAX_RECORDS_PER_REQUEST,
): Promise<RecordResults<Value>> {
  const results: RecordResults<Value> = {};
  for (const batch of splitIntoBatches(items, batchSize)) {
    const batchResult = await sendBatch(batch);
    const error = findRequestError(batchResult);
    if (error?.code === 'limitExceeded' && batch.length > 1) {
      Object.assign(results, await sendInBatches(batch, sendBatch, Math.ceil(batch.length / 2)));
    } else if (error) {
      throw toCloudError(error);
    } else {
      Object.assign(results, unwrapResult(batchResult));
    }
  }
  return results;
}

/** The operations of a `CloudKitClient`, typed and for any number of records. */
export class CloudKitDatabase {
  constructor(private readonly client: CloudKitClient) {}

  async runOperation<Name extends CloudKitOperationName>(name: Name, input: Input<Name>) {
    return unwrapResult(await this.sendRequest(name, input));
  }

  fetchRecords(recordNames: string[]) {
    return sendInBatches(recordNames, (batch) =>
      this.sendRequest('fetchRecords', { recordNames: batch }),
    );
  }

  saveRecords(records: CloudKitRecord[]) {
    return sendInBatches(records, (batch) => this.sendRequest('saveRecords', { records: batch }));
  }

  deleteRecords(recordNames: string[]) {
    return sendInBatches(recordNames, (batch) =>
      this.sendRequest('deleteRecords', { recordNames: batch }),
    );
  }

  private async sendRequest<Name extends CloudKitOperationName>(name: Name, input: Input<Name>) {
    const resultJson = await this.client.performOperation(name, JSON.stringify(input));
    return JSON.parse(resultJson) as CloudKitResult<Output<Name>>;
  }
}

import type { Unsubscribe } from '../../../platform/Unsubscribe';

export interface CloudKitError {
  /** The name of a `CKError.Code`, or `other` for those that need no handling of their own. */
  code:
    | 'changeTokenExpired'
    | 'limitExceeded'
    | 'notAuthenticated'
    | 'quotaExceeded'
    | 'serverRecordChanged'
    | 'unknownItem'
    | 'userDeletedZone'
    | 'zoneNotFound'
    | 'other';
  message: string;
  retryAfterSeconds?: number;
}

export type CloudKitResult<Value> = { value: Value } | { error: CloudKitError };

/** One result for each record of a request, by `recordName`. */
export type RecordResults<Value> = Record<string, CloudKitResult<Value>>;

export type EmptyObject = Record<string, never>;

export type AccountStatus =
  'available' | 'noAccount' | 'restricted' | 'temporarilyUnavailable' | 'couldNotDetermine';

export interface CloudKitRecord {
  recordName: string;
  /** The record's one field, which CloudKit encrypts. Empty when the record has none. */
  payload: string;
  /**
   * Opaque, and holds the change tag. A save with it replaces only that version of the record. A
   * save without it only creates the record.
   */
  systemFields?: string;
}

/** The JSON that each operation takes and returns. Records are in the app's one private zone. */
export interface CloudKitOperations {
  getAccountStatus: { input: EmptyObject; output: AccountStatus };
  fetchUserRecordName: { input: EmptyObject; output: string };
  saveZone: { input: EmptyObject; output: EmptyObject };
  saveSubscription: { input: EmptyObject; output: EmptyObject };
  fetchRecords: { input: { recordNames: string[] }; output: RecordResults<CloudKitRecord> };
  saveRecords: { input: { records: CloudKitRecord[] }; output: RecordResults<EmptyObject> };
  deleteRecords: { input: { recordNames: string[] }; output: RecordResults<EmptyObject> };
  fetchChanges: {
    input: { changeToken: string | null; resultsLimit: number };
    output: {
      records: CloudKitRecord[];
      deletedRecordNames: string[];
      changeToken: string;
      moreComing: boolean;
    };
  };
}

export type CloudKitOperationName = keyof CloudKitOperations;

/** `recordsChanged` is a silent push. `accountChanged` is `CKAccountChanged`. */
export type CloudKitEvent = 'recordsChanged' | 'accountChanged';

/** `ios/Shared/CloudKitClient.swift`, reached through the Turbo Module or the Mac host's bridge. */
export interface CloudKitClient {
  /** Resolves to the JSON of a `CloudKitResult`, also when CloudKit reports an error. */
  performOperation(name: CloudKitOperationName, inputJson: string): Promise<string>;
  /** On iOS, a background launch lasts until the promise of `handler` settles. */
  onEvent(handler: (event: CloudKitEvent) => Promise<void>): Unsubscribe;
}

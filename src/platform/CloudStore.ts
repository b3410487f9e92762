import type { Reminder } from '../domain/reminder';
import type { Unsubscribe } from './Unsubscribe';

export type CloudErrorCode =
  /** A network fault, throttling or any other failure that a retry can fix. */
  | 'unavailable'
  | 'signedOut'
  | 'quotaExceeded'
  /** `since` is too old, or belongs to an earlier generation of the zone. */
  | 'tokenExpired'
  | 'zoneMissing'
  /** The user erased the app's cloud data in the system's settings. */
  | 'zoneErased';

export interface CloudFailure {
  readonly code: CloudErrorCode;
  /** The shortest delay before a retry, when the cloud states one. */
  readonly retryAfterMs: number | null;
}

export type PushResult =
  /** The cloud holds the pushed version, whether this call or an earlier one saved it. */
  | { status: 'saved'; id: string }
  /** The cloud holds a newer version and kept it. */
  | { status: 'superseded'; id: string; cloudRecord: Reminder }
  | { status: 'failed'; id: string; failure: CloudFailure };

export interface ChangePage {
  /** The changed records as parsed JSON, not yet validated. */
  records: unknown[];
  /** The ids of records that were removed from the cloud. */
  purgedIds: string[];
  /** The value of `since` for the next call. */
  changeToken: string;
  hasMore: boolean;
}

/** The user's personal cloud. A call that fails as a whole rejects with a `CloudError`. */
export interface CloudStore {
  /** Rejects with `unavailable` while the account status cannot be determined. */
  isSignedIn(): Promise<boolean>;
  /** Returns an opaque id that differs between cloud accounts. */
  getAccountId(): Promise<string>;
  /**
   * Creates the zone and its change subscription where they are missing, and returns the
   * `zoneGenerationId`, which is new each time the zone is created.
   */
  ensureZone(): Promise<string>;
  /** Uploads `records` in order and returns one result each. Never overwrites a newer record. */
  push(records: readonly Reminder[]): Promise<PushResult[]>;
  /** Returns the next page of changes after the token `since`, or from the start for `null`. */
  pullChanges(since: string | null): Promise<ChangePage>;
  /** Removes the record of each tombstone, unless the cloud holds a newer version of it. */
  purge(tombstones: readonly Reminder[]): Promise<void>;
  /**
   * Reports that the records or the account may have changed. Events can be lost or repeated.
   * A background launch lasts until the promise of `handler` settles.
   */
  onChange(handler: () => Promise<void>): Unsubscribe;
}

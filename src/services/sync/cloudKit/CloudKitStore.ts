import type { Reminder } from '../../../domain/reminder';
import type { ChangePage, CloudStore, PushResult } from '../../../platform/CloudStore';
import type { Unsubscribe } from '../../../platform/Unsubscribe';
import { CloudError, hasCloudErrorCode } from '../CloudError';
import type { CloudKitClient } from './CloudKitClient';
import { CloudKitDatabase, MAX_RECORDS_PER_REQUEST } from './CloudKitDatabase';
import { deleteTombstones, readReminder, saveReminders } from './reminderRecords';
import { GENERATION_RECORD_NAME, createZone, fetchGenerationId } from './zoneGeneration';

/** The `CloudStore` of iOS and macOS: one record a reminder, in a zone of the private database. */
export class CloudKitStore implements CloudStore {
  private readonly database: CloudKitDatabase;
  /** Every sync run asks for the account id, and fetching it can take a network request. */
  private cachedAccountId: Promise<string> | null = null;

  constructor(private readonly client: CloudKitClient) {
    this.database = new CloudKitDatabase(client);
  }

  async isSignedIn(): Promise<boolean> {
    const status = await this.database.runOperation('getAccountStatus', {});
    if (status === 'available') return true;
    this.cachedAccountId = null;
    if (status === 'noAccount' || status === 'restricted') return false;
    throw new CloudError('unavailable', `The account status is ${status}.`);
  }

  getAccountId(): Promise<string> {
    this.cachedAccountId ??= this.clearAccountIdOnFailure(
      this.database.runOperation('fetchUserRecordName', {}),
    );
    return this.cachedAccountId;
  }

  async ensureZone(): Promise<string> {
    try {
      return await fetchGenerationId(this.database);
    } catch (error) {
      if (hasCloudErrorCode(error, 'zoneMissing') || hasCloudErrorCode(error, 'zoneErased')) {
        return createZone(this.database);
      }
      throw error;
    }
  }

  async push(records: readonly Reminder[]): Promise<PushResult[]> {
    const results = await this.clearAccountIdOnFailure(saveReminders(this.database, records));
    return records.flatMap(({ id }) => results.get(id) ?? []);
  }

  pullChanges(since: string | null): Promise<ChangePage> {
    return this.clearAccountIdOnFailure(this.fetchPage(since));
  }

  purge(tombstones: readonly Reminder[]): Promise<void> {
    return this.clearAccountIdOnFailure(deleteTombstones(this.database, tombstones));
  }

  onChange(handler: () => Promise<void>): Unsubscribe {
    return this.client.onEvent((event) => {
      if (event === 'accountChanged') this.cachedAccountId = null;
      return handler();
    });
  }

  /** A token is the `zoneGenerationId`, a colon and CloudKit's own token. */
  private async fetchPage(since: string | null): Promise<ChangePage> {
    // Read before the changes: if the zone is replaced in between, the next pull detects it.
    const tokenPrefix = `${await fetchGenerationId(this.database)}:`;
    if (since !== null && !since.startsWith(tokenPrefix)) {
      throw new CloudError('tokenExpired', 'The token `since` has another zoneGenerationId.');
    }
    const changes = await this.database.runOperation('fetchChanges', {
      changeToken: since?.slice(tokenPrefix.length) ?? null,
      resultsLimit: MAX_RECORDS_PER_REQUEST,
    });
    return {
      // An invalid record keeps its id, so that a refetch does not take it for a purged one.
      records: changes.records
        .filter(({ recordName }) => recordName !== GENERATION_RECORD_NAME)
        .map((record) => readReminder(record) ?? { id: record.recordName }),
      purgedIds: changes.deletedRecordNames.filter((name) => name !== GENERATION_RECORD_NAME),
      changeToken: tokenPrefix + changes.changeToken,
      hasMore: changes.moreComing,
    };
  }

  /** A missing zone or an expired token can be an account switch whose event has not arrived. */
  private async clearAccountIdOnFailure<Result>(call: Promise<Result>): Promise<Result> {
    try {
      return await call;
    } catch (error) {
      this.cachedAccountId = null;
      throw error;
    }
  }
}

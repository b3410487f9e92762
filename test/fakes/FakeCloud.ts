import { compareVersions } from '../../src/domain/conflicts';
import { parseJson } from '../../src/domain/parseJson';
import type { Reminder } from '../../src/domain/reminder';
import { isReminder } from '../../src/domain/reminderSchema';
import type { ChangePage, CloudFailure, PushResult } from '../../src/platform/CloudStore';
import { HandlerList } from '../../src/services/HandlerList';
import { CloudError } from '../../src/services/sync/CloudError';

interface Zone {
  generationId: string;
  /** The changes in order; `null` for one that was superseded. A `json` of `null` is a purge. */
  changes: ({ id: string; json: string | null } | null)[];
  latestIndexById: Record<string, number>;
}

/** Plain JSON, so that the preview can share it between tabs. */
export interface FakeCloudState {
  zone: Zone | null;
  isErased: boolean;
  /** Increases with each new zone and each expiry. A token from an earlier epoch is expired. */
  epoch: number;
}

/** The server side of one cloud account. Each device reaches it through a `FakeCloudStore`. */
export class FakeCloud {
  readonly changeHandlers = new HandlerList<[sender: unknown]>();
  state: FakeCloudState = { zone: null, isErased: false, epoch: 0 };
  pageSize = 200;
  /** While set, each record that would change the cloud fails with it, as in a full iCloud. */
  saveFailure: CloudFailure | null = null;

  constructor(readonly accountId = 'account-1') {}

  ensureZone(): string {
    if (!this.state.zone) {
      this.expireTokens();
      this.state.isErased = false;
      this.state.zone = {
        generationId: `${this.accountId}-zone-${this.state.epoch}`,
        changes: [],
        latestIndexById: {},
      };
    }
    return this.state.zone.generationId;
  }

  saveRecord(reminder: Reminder): PushResult {
    const { id } = reminder;
    const cloudRecord = this.findRecord(id);
    const order = cloudRecord ? compareVersions(reminder, cloudRecord) : 1;
    if (cloudRecord && order < 0) return { status: 'superseded', id, cloudRecord };
    if (order > 0 && this.saveFailure) return { status: 'failed', id, failure: this.saveFailure };
    if (order > 0) this.appendChange(id, JSON.stringify(reminder));
    return { status: 'saved', id };
  }

  purgeRecord(tombstone: Reminder) {
    const cloudRecord = this.findRecord(tombstone.id);
    if (cloudRecord && compareVersions(cloudRecord, tombstone) <= 0) {
      this.appendChange(tombstone.id, null);
    }
  }

  getChanges(since: string | null): ChangePage {
    const { changes } = this.getZone();
    const tokenPrefix = `${this.accountId}:${this.state.epoch}:`;
    if (since !== null && !since.startsWith(tokenPrefix)) {
      throw new CloudError('tokenExpired', `The token ${since} has expired.`);
    }
    const startIndex = since === null ? 0 : Number(since.slice(tokenPrefix.length));
    const endIndex = Math.min(startIndex + this.pageSize, changes.length);
    const page: ChangePage = {
      records: [],
      purgedIds: [],
      changeToken: `${tokenPrefix}${endIndex}`,
      hasMore: endIndex < changes.length,
    };
    for (const change of changes.slice(startIndex, endIndex)) {
      if (change === null) continue;
      if (change.json === null) page.purgedIds.push(change.id);
      else page.records.push(parseJson(change.json));
    }
    return page;
  }

  /** Stores `json` under `id` without validating it or applying the conflict rule. */
  appendChange(id: string, json: string | null) {
    const { changes, latestIndexById } = this.getZone();
    const previousIndex = latestIndexById[id];
    if (previousIndex !== undefined) changes[previousIndex] = null;
    latestIndexById[id] = changes.length;
    changes.push({ id, json });
  }

  /** Returns the valid records, tombstones included. */
  getRecords(): Reminder[] {
    return Object.keys(this.state.zone?.latestIndexById ?? {}).flatMap(
      (id) => this.findRecord(id) ?? [],
    );
  }

  expireTokens() {
    this.state.epoch += 1;
  }

  /** Removes the zone, as a keychain reset does. */
  loseZone() {
    this.state.zone = null;
  }

  /** Removes the zone, as the user does in the system's settings. */
  eraseZone() {
    this.state.zone = null;
    this.state.isErased = true;
  }

  private findRecord(id: string): Reminder | undefined {
    const { changes, latestIndexById } = this.getZone();
    const record = parseJson(changes[latestIndexById[id] ?? -1]?.json ?? undefined);
    return isReminder(record) ? record : undefined;
  }

  private getZone(): Zone {
    if (this.state.zone) return this.state.zone;
    throw new CloudError(this.state.isErased ? 'zoneErased' : 'zoneMissing', 'There is no zone.');
  }
}

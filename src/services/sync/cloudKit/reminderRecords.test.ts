import { buildReminder, buildTombstone } from '../../../../test/buildReminder';
import { FakeCloudKitClient } from '../../../../test/fakes/FakeCloudKitClient';
import { parseJson } from '../../../domain/parseJson';
import type { Reminder } from '../../../domain/reminder';
import { CloudKitDatabase } from './CloudKitDatabase';
import { deleteTombstones, saveReminders } from './reminderRecords';

const OLDER = buildReminder({ updatedAt: '2027-01-01T08:00:00.000Z' });
const LOCAL = { ...OLDER, updatedAt: '2027-01-02T08:00:00.000Z' };
const NEWER = { ...OLDER, updatedAt: '2027-01-03T08:00:00.000Z' };
const TOMBSTONE = buildTombstone(LOCAL);
const { id } = LOCAL;

let client: FakeCloudKitClient;
let database: CloudKitDatabase;

beforeEach(() => {
  client = new FakeCloudKitClient();
  client.account.saveZone();
  database = new CloudKitDatabase(client);
});

function writeCloudRecord(reminder: Reminder) {
  client.account.writePayload(id, JSON.stringify(reminder));
}

function readCloudRecord() {
  return parseJson(client.account.findRecord(id)?.payload);
}

function buildRecordError(code: string) {
  return { value: { [id]: { error: { code, message: '', retryAfterSeconds: 3 } } } };
}

describe('saveReminders', () => {
  it.each([
    ['replaces an older', OLDER, LOCAL],
    ['keeps a newer', NEWER, NEWER],
  ])('%s version that is created after the fetch', async (_description, concurrent, expected) => {
    client.interceptors.saveRecords = jest
      .fn()
      .mockImplementationOnce(() => writeCloudRecord(concurrent));

    await saveReminders(database, [LOCAL]);

    expect(readCloudRecord()).toEqual(expected);
  });

  it('returns a newer version that replaces the fetched one', async () => {
    writeCloudRecord(OLDER);
    client.interceptors.saveRecords = () => writeCloudRecord(NEWER);

    const results = await saveReminders(database, [LOCAL]);

    expect(results.get(id)).toEqual({ status: 'superseded', id, cloudRecord: NEWER });
  });

  it('creates a record again that is purged after the fetch', async () => {
    writeCloudRecord(OLDER);
    client.interceptors.saveRecords = () => client.account.writePayload(id, null);

    await saveReminders(database, [LOCAL]);

    expect(readCloudRecord()).toEqual(LOCAL);
  });

  it('fails only the record that conflicts at every attempt', async () => {
    const other = buildReminder();
    client.interceptors.saveRecords = () => writeCloudRecord(OLDER);

    const results = await saveReminders(database, [LOCAL, other]);

    expect([...results.values()]).toEqual([
      { status: 'failed', id, failure: { code: 'unavailable', retryAfterMs: null } },
      { status: 'saved', id: other.id },
    ]);
  });

  it.each(['fetchRecords', 'saveRecords'] as const)(
    'returns the failure of a record in %s',
    async (operationName) => {
      client.interceptors[operationName] = () => buildRecordError('other');

      const results = await saveReminders(database, [LOCAL]);

      const failure = { code: 'unavailable', retryAfterMs: 3000 };
      expect(results.get(id)).toEqual({ status: 'failed', id, failure });
    },
  );

  it('rejects when a save has no result', async () => {
    client.interceptors.saveRecords = () => ({ value: {} });

    await expect(saveReminders(database, [LOCAL])).rejects.toMatchObject({ code: 'unavailable' });
  });
});

describe('deleteTombstones', () => {
  beforeEach(() => writeCloudRecord(TOMBSTONE));

  it.each(['fetchRecords', 'deleteRecords'] as const)(
    'rejects when a record fails in %s',
    async (operationName) => {
      client.interceptors[operationName] = () => buildRecordError('other');

      await expect(deleteTombstones(database, [TOMBSTONE])).rejects.toMatchObject({
        code: 'unavailable',
      });
    },
  );

  it('accepts a record that another device deletes after the fetch', async () => {
    client.interceptors.deleteRecords = () => buildRecordError('unknownItem');

    await expect(deleteTombstones(database, [TOMBSTONE])).resolves.toBeUndefined();
  });
});

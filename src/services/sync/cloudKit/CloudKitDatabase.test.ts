import { FakeCloudKitClient } from '../../../../test/fakes/FakeCloudKitClient';
import { CloudKitDatabase } from './CloudKitDatabase';

function createDatabase() {
  const client = new FakeCloudKitClient();
  client.account.saveZone();
  const saveSpy = jest.spyOn(client.account, 'saveRecords');
  const getBatchSizes = () => saveSpy.mock.calls.map(([{ records }]) => records.length);
  return { client, database: new CloudKitDatabase(client), getBatchSizes };
}

function buildRecords(recordCount: number) {
  return Array.from({ length: recordCount }, (_, index) => ({
    recordName: `record-${index}`,
    payload: '{}',
  }));
}

it('sends at most 200 records in a request', async () => {
  const { database, getBatchSizes } = createDatabase();

  await database.saveRecords(buildRecords(450));

  expect(getBatchSizes()).toEqual([200, 200, 50]);
});

it('sends no request for no records', async () => {
  const { client, database } = createDatabase();

  await database.saveRecords([]);

  expect(client.operationNames).toEqual([]);
});

it('halves a batch until CloudKit accepts it', async () => {
  const { client, database, getBatchSizes } = createDatabase();
  client.account.maxRecordsPerRequest = 2;

  await database.saveRecords(buildRecords(5));

  expect(getBatchSizes()).toEqual([5, 3, 2, 1, 2]);
});

it('returns the results of both halves', async () => {
  const { client, database } = createDatabase();
  client.account.maxRecordsPerRequest = 1;

  const results = await database.saveRecords(buildRecords(2));

  expect(results).toEqual({ 'record-0': { value: {} }, 'record-1': { value: {} } });
});

it('halves a batch when limitExceeded is reported on a record', async () => {
  const { client, database, getBatchSizes } = createDatabase();
  const value = { 'record-0': { error: { code: 'limitExceeded', message: '' } } };
  client.interceptors.saveRecords = jest.fn().mockReturnValueOnce({ value });

  await database.saveRecords(buildRecords(2));

  expect(getBatchSizes()).toEqual([1, 1]);
});

it('rejects when a single record exceeds the limit', async () => {
  const { client, database } = createDatabase();
  client.account.maxRecordsPerRequest = 0;

  await expect(database.saveRecords(buildRecords(2))).rejects.toMatchObject({
    code: 'unavailable',
  });
});

import { buildReminder } from '../../../../test/buildReminder';
import { FakeCloudKitAccount, FakeCloudKitClient } from '../../../../test/fakes/FakeCloudKitClient';
import { CloudKitStore } from './CloudKitStore';
import { GENERATION_RECORD_NAME } from './zoneGeneration';

const NETWORK_ERROR = { code: 'other', message: 'CKError.networkFailure' } as const;

let client: FakeCloudKitClient;
let store: CloudKitStore;

beforeEach(() => {
  client = new FakeCloudKitClient();
  store = new CloudKitStore(client);
});

describe('isSignedIn', () => {
  it.each(['noAccount', 'restricted'] as const)('is false for the status %s', async (status) => {
    client.accountStatus = status;

    expect(await store.isSignedIn()).toBe(false);
  });

  it.each(['temporarilyUnavailable', 'couldNotDetermine'] as const)(
    'rejects for the status %s',
    async (status) => {
      client.accountStatus = status;

      await expect(store.isSignedIn()).rejects.toMatchObject({ code: 'unavailable' });
    },
  );
});

describe('getAccountId', () => {
  it('fetches the id once', async () => {
    await store.getAccountId();
    await store.getAccountId();

    expect(client.operationNames).toEqual(['fetchUserRecordName']);
  });

  it('does not cache a failure', async () => {
    client.error = NETWORK_ERROR;
    await Promise.allSettled([store.getAccountId()]);
    client.error = null;

    expect(await store.getAccountId()).toBe('_user-1');
  });

  describe('after an account switch', () => {
    beforeEach(async () => {
      await store.getAccountId();
      client.account = new FakeCloudKitAccount('_user-2');
    });

    it('returns the new id to the handler of the event', async () => {
      let accountId;
      store.onChange(async () => {
        accountId = await store.getAccountId();
      });

      await client.emitEvent('accountChanged');

      expect(accountId).toBe('_user-2');
    });

    it('returns the new id after a signed-out status', async () => {
      client.accountStatus = 'noAccount';
      await store.isSignedIn();
      client.accountStatus = 'available';

      expect(await store.getAccountId()).toBe('_user-2');
    });

    it.each([
      ['push', () => store.push([buildReminder()])],
      ['pullChanges', () => store.pullChanges(null)],
      ['purge', () => store.purge([buildReminder({ deleted: true })])],
    ])('returns the new id after %s finds no zone', async (_methodName, call) => {
      await Promise.allSettled([call()]);

      expect(await store.getAccountId()).toBe('_user-2');
    });
  });
});

describe('ensureZone', () => {
  it('makes one request for an existing zone', async () => {
    await store.ensureZone();
    client.operationNames = [];

    await store.ensureZone();

    expect(client.operationNames).toEqual(['fetchRecords']);
  });

  it('saves the subscription that an interrupted call left out', async () => {
    client.interceptors.saveSubscription = jest.fn().mockReturnValueOnce({ error: NETWORK_ERROR });
    await Promise.allSettled([store.ensureZone()]);

    await store.ensureZone();

    expect(client.account.hasSubscription).toBe(true);
  });

  it('creates nothing when the generation cannot be read', async () => {
    client.interceptors.fetchRecords = () => ({ error: NETWORK_ERROR });

    await Promise.allSettled([store.ensureZone()]);

    expect(client.operationNames).toEqual(['fetchRecords']);
  });

  it('rejects when the generation cannot be saved', async () => {
    client.account.isFull = true;

    await expect(store.ensureZone()).rejects.toMatchObject({ code: 'quotaExceeded' });
  });
});

describe('pullChanges', () => {
  beforeEach(() => store.ensureZone());

  it('leaves out the generation record', async () => {
    expect((await store.pullChanges(null)).records).toEqual([]);
  });

  it('reports a zone without a generation record as missing', async () => {
    client.account.writePayload(GENERATION_RECORD_NAME, null);

    await expect(store.pullChanges(null)).rejects.toMatchObject({ code: 'zoneMissing' });
  });

  it.each([
    ['malformed JSON', '{"text":'],
    ['a reminder with another id', JSON.stringify(buildReminder())],
  ])('returns only the id of a record that holds %s', async (_description, payload) => {
    const { id } = buildReminder();
    client.account.writePayload(id, payload);

    expect((await store.pullChanges(null)).records).toEqual([{ id }]);
  });

  it('converts the retry delay to milliseconds', async () => {
    client.error = { code: 'other', message: 'CKError.zoneBusy', retryAfterSeconds: 2.5 };

    await expect(store.pullChanges(null)).rejects.toMatchObject({ retryAfterMs: 2500 });
  });
});

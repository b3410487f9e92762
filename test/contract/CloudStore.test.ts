import { isReminder } from '../../src/domain/reminderSchema';
import type { CloudStore } from '../../src/platform/CloudStore';
import { buildReminder, buildReminders, buildTombstone } from '../buildReminder';
import { createCloudKitStoreFixture, createFakeCloudStoreFixture } from './cloudStoreFixtures';
import type { CloudStoreFixture } from './cloudStoreFixtures';

const ORIGINAL = buildReminder({ updatedAt: '2027-01-01T08:00:00.000Z' });
const DELETED_AT = '2027-01-02T08:00:00.000Z';
const TOMBSTONE = buildTombstone(ORIGINAL, DELETED_AT);
const NEWEST = { ...ORIGINAL, text: 'Edited', updatedAt: '2027-01-03T08:00:00.000Z' };
const { id } = ORIGINAL;

const ZONE_CALLS: [string, (store: CloudStore) => Promise<unknown>][] = [
  ['push', (store) => store.push([ORIGINAL])],
  ['pullChanges', (store) => store.pullChanges(null)],
  ['purge', (store) => store.purge([TOMBSTONE])],
];

describe.each([
  ['FakeCloudStore', createFakeCloudStoreFixture],
  ['CloudKitStore', createCloudKitStoreFixture],
])('%s', (_name, createFixture) => {
  let fixture: CloudStoreFixture;
  let store: CloudStore;
  let otherStore: CloudStore;
  let generationId: string;

  beforeEach(async () => {
    fixture = createFixture();
    ({ store, otherStore } = fixture);
    generationId = await store.ensureZone();
  });

  async function pullRecords(since: string | null = null): Promise<unknown[]> {
    const { records, hasMore, changeToken } = await store.pullChanges(since);
    return hasMore ? [...records, ...(await pullRecords(changeToken))] : records;
  }

  async function pullToken() {
    return (await store.pullChanges(null)).changeToken;
  }

  describe('account', () => {
    it('is signed in with an account', async () => {
      expect(await store.isSignedIn()).toBe(true);
    });

    it('is signed out without an account', async () => {
      fixture.signOut();

      expect(await store.isSignedIn()).toBe(false);
    });

    it('stays signed in while offline', async () => {
      fixture.disconnect();

      expect(await store.isSignedIn()).toBe(true);
    });

    it('has the same id on every device', async () => {
      expect(await store.getAccountId()).toBe(await otherStore.getAccountId());
    });
  });

  describe('ensureZone', () => {
    it('returns the generation of an existing zone', async () => {
      expect(await otherStore.ensureZone()).toBe(generationId);
    });

    it('keeps the records of an existing zone', async () => {
      await store.push([ORIGINAL]);

      await otherStore.ensureZone();

      expect(await pullRecords()).toEqual([ORIGINAL]);
    });

    it.each(['loseZone', 'eraseZone'] as const)('starts a generation after %s', async (fault) => {
      fixture[fault]();

      expect(await store.ensureZone()).not.toBe(generationId);
    });

    it('gives one generation to two devices that create the zone at once', async () => {
      fixture.loseZone();

      const [firstId, secondId] = await Promise.all([store.ensureZone(), otherStore.ensureZone()]);

      expect(firstId).toBe(secondId);
    });
  });

  describe('push', () => {
    it.each([
      ['text in any script', { text: '"Café" \\ 買う\nشراء 🥛' }],
      ['the fields of a later version', { priority: { level: 2 } }],
    ])('preserves %s', async (_description, fields) => {
      await otherStore.push([{ ...ORIGINAL, ...fields }]);

      expect(await pullRecords()).toEqual([{ ...ORIGINAL, ...fields }]);
    });

    it.each([
      ['replaces an older version', ORIGINAL, NEWEST, NEWEST],
      ['replaces an older tombstone', TOMBSTONE, NEWEST, NEWEST],
      ['keeps a newer version', NEWEST, TOMBSTONE, NEWEST],
      ['keeps a newer tombstone', TOMBSTONE, ORIGINAL, TOMBSTONE],
      ['keeps a tombstone on a tie', TOMBSTONE, { ...NEWEST, updatedAt: DELETED_AT }, TOMBSTONE],
    ])('%s', async (_description, cloudRecord, pushed, expected) => {
      await otherStore.push([cloudRecord]);

      await store.push([pushed]);

      expect(await pullRecords()).toEqual([expected]);
    });

    it('returns one result for each record, in order', async () => {
      const added = buildReminder();
      await otherStore.push([NEWEST]);

      expect(await store.push([added, ORIGINAL])).toEqual([
        { status: 'saved', id: added.id },
        { status: 'superseded', id, cloudRecord: NEWEST },
      ]);
    });

    it('reports a repeated upload as saved', async () => {
      await store.push([ORIGINAL]);

      expect(await store.push([ORIGINAL])).toEqual([{ status: 'saved', id }]);
    });

    it('makes no change for a repeated upload', async () => {
      await store.push([ORIGINAL]);
      const token = await pullToken();

      await store.push([ORIGINAL]);

      expect(await pullRecords(token)).toEqual([]);
    });

    it('replaces an invalid payload', async () => {
      fixture.writePayload(id, '{"text":');

      await store.push([ORIGINAL]);

      expect(await pullRecords()).toEqual([ORIGINAL]);
    });

    it('reports a full cloud as a failure of the record', async () => {
      fixture.exhaustQuota();

      expect(await store.push([ORIGINAL])).toEqual([
        { status: 'failed', id, failure: { code: 'quotaExceeded', retryAfterMs: null } },
      ]);
    });
  });

  describe('pullChanges', () => {
    it('returns only the changes after the token', async () => {
      await otherStore.push([ORIGINAL, buildReminder()]);
      const token = await pullToken();
      await otherStore.push([NEWEST]);

      expect(await pullRecords(token)).toEqual([NEWEST]);
    });

    it('returns each record of a large zone once across its pages', async () => {
      const reminders = buildReminders(450);
      await otherStore.push(reminders);

      expect(await pullRecords()).toEqual(reminders);
    });

    it.each(['', '{"text":', 'null', '{}'])('continues past the payload %j', async (payload) => {
      fixture.writePayload(buildReminder().id, payload);
      await otherStore.push([ORIGINAL]);

      expect((await pullRecords()).filter(isReminder)).toEqual([ORIGINAL]);
    });

    it('rejects an expired token', async () => {
      const token = await pullToken();
      fixture.expireTokens();

      await expect(store.pullChanges(token)).rejects.toMatchObject({ code: 'tokenExpired' });
    });

    it('rejects a token of an earlier generation', async () => {
      const token = await pullToken();
      fixture.loseZone();
      await otherStore.ensureZone();

      await expect(store.pullChanges(token)).rejects.toMatchObject({ code: 'tokenExpired' });
    });
  });

  describe('purge', () => {
    it('reports the removed id in the next pull', async () => {
      await store.push([TOMBSTONE]);
      const token = await pullToken();

      await otherStore.purge([TOMBSTONE]);

      expect(await store.pullChanges(token)).toMatchObject({ records: [], purgedIds: [id] });
    });

    it.each([
      ['a newer version', JSON.stringify(NEWEST)],
      ['an invalid payload', '{"text":'],
    ])('keeps %s', async (_description, payload) => {
      fixture.writePayload(id, payload);

      await store.purge([TOMBSTONE]);

      expect(await pullRecords()).toHaveLength(1);
    });

    it('accepts a tombstone that has no record', async () => {
      await expect(store.purge([TOMBSTONE])).resolves.toBeUndefined();
    });
  });

  describe('onChange', () => {
    it('reports a push from another device', async () => {
      const handler = jest.fn().mockResolvedValue(undefined);
      store.onChange(handler);

      await otherStore.push([ORIGINAL]);

      expect(handler).toHaveBeenCalledTimes(1);
    });

    it('stops after unsubscribing', async () => {
      const handler = jest.fn();
      const unsubscribe = store.onChange(handler);
      unsubscribe();

      await otherStore.push([ORIGINAL]);

      expect(handler).not.toHaveBeenCalled();
    });
  });

  describe.each([
    ['signOut', 'signedOut'],
    ['disconnect', 'unavailable'],
    ['loseZone', 'zoneMissing'],
    ['eraseZone', 'zoneErased'],
  ] as const)('after %s', (fault, code) => {
    it.each(ZONE_CALLS)(`rejects %s with ${code}`, async (_methodName, call) => {
      fixture[fault]();

      await expect(call(store)).rejects.toMatchObject({ name: 'CloudError', code });
    });
  });
});

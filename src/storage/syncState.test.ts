import { INITIAL_SYNC_STATE, parseSyncState } from './syncState';

it.each([undefined, '{', 'null', '{"changeToken":7}'])('reads %s as the initial state', (json) => {
  expect(parseSyncState(json)).toEqual(INITIAL_SYNC_STATE);
});

it('keeps unknown fields', () => {
  const syncState = { ...INITIAL_SYNC_STATE, accountId: 'account-1', shareToken: 'token' };

  expect(parseSyncState(JSON.stringify(syncState))).toEqual(syncState);
});

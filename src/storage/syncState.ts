import * as v from 'valibot';
import { parseJson } from '../domain/parseJson';

const syncStateSchema = v.looseObject({
  /** The cloud account that this device syncs with; `null` until the first sync. */
  accountId: v.nullable(v.string()),
  zoneGenerationId: v.nullable(v.string()),
  changeToken: v.nullable(v.string()),
  /** True after the user erased the app's cloud data, until the user resumes sync. */
  isPaused: v.boolean(),
});

export type SyncState = Readonly<v.InferOutput<typeof syncStateSchema>>;

export const INITIAL_SYNC_STATE: SyncState = {
  accountId: null,
  zoneGenerationId: null,
  changeToken: null,
  isPaused: false,
};

/** An unreadable value reads as the initial state, from which sync merges everything again. */
export function parseSyncState(json: string | undefined): SyncState {
  return v.parse(v.fallback(syncStateSchema, INITIAL_SYNC_STATE), parseJson(json));
}

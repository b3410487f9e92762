import uuid from 'react-native-uuid';
import { CloudError } from '../CloudError';
import { getRecordResult, hasErrorCode, unwrapResult } from './CloudKitDatabase';
import type { CloudKitDatabase } from './CloudKitDatabase';
import { toCloudError } from './toCloudError';

/**
 * The record whose payload is the `zoneGenerationId`. CloudKit itself does not tell a recreated
 * zone from the earlier one of the same name.
 */
export const GENERATION_RECORD_NAME = 'zone-generation';

/** Rejects with `zoneMissing` or `zoneErased` until a device has completed `createZone`. */
export async function fetchGenerationId(database: CloudKitDatabase): Promise<string> {
  const results = await database.fetchRecords([GENERATION_RECORD_NAME]);
  const fetched = getRecordResult(results, GENERATION_RECORD_NAME);
  if (hasErrorCode(fetched, 'unknownItem')) {
    throw new CloudError('zoneMissing', `The zone has no ${GENERATION_RECORD_NAME} record.`);
  }
  return unwrapResult(fetched).payload;
}

/** Creates the zone and its subscription, and returns the `zoneGenerationId`. */
export async function createZone(database: CloudKitDatabase): Promise<string> {
  await database.runOperation('saveZone', {});
  await database.runOperation('saveSubscription', {});

  // Saved last, so that an interrupted creation is repeated.
  const generationId = uuid.v4();
  const results = await database.saveRecords([
    { recordName: GENERATION_RECORD_NAME, payload: generationId },
  ]);
  const saved = getRecordResult(results, GENERATION_RECORD_NAME);
  // Of two devices that create the zone at once, the first to save sets the id.
  if (hasErrorCode(saved, 'serverRecordChanged')) return fetchGenerationId(database);
  if ('error' in saved) throw toCloudError(saved.error);
  return generationId;
}

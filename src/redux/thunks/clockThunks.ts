import { createClock, isClockCurrent } from '../../domain/clock';
import type { Clock } from '../../domain/clock';
import { clockChanged } from '../slices/systemSlice';
import type { AppThunk } from '../storeTypes';

/** Reads the device's time and zone, brings the store's clock up to date, and returns both. */
export function refreshClock(): AppThunk<{ now: Clock; nowMs: number }> {
  return (dispatch, getState, { platform: { timeProvider } }) => {
    const nowMs = timeProvider.getNowMs();
    const timeZone = timeProvider.getTimeZone();
    if (!isClockCurrent(getState().system.clock, nowMs, timeZone)) {
      dispatch(clockChanged(createClock(nowMs, timeZone)));
    }
    return { now: getState().system.clock, nowMs };
  };
}

import type { WallClock } from '../../domain/calendar';
import { toEpochMs, toWallClock } from '../../domain/timeZone';
import { useAppSelector } from '../../hooks/useAppStore';
import type { DateTimePickerProps } from '../../platform/DateTimePicker';

/** Supplies the field that the picker does not edit. No zone skips a time on this date, or noon. */
const REFERENCE_WALL_CLOCK: WallClock = { date: '2020-01-15', time: '12:00' };

/**
 * Converts between wall-clock strings and the `Date` of the native pickers. The zone is explicit
 * because Hermes's `Date` keeps the one that it started with.
 */
export function usePickerValue({ mode, value, onChange }: DateTimePickerProps) {
  const timeZone = useAppSelector((state) => state.system.clock.timeZone);
  return {
    mode,
    timeZoneName: timeZone,
    value: new Date(toEpochMs({ ...REFERENCE_WALL_CLOCK, [mode]: value }, timeZone)),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(toWallClock(date.getTime(), timeZone)[mode]),
  };
}

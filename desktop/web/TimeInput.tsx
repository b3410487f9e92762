import { useTranslation } from 'react-i18next';
import { Chip } from '../../src/components/Chip';
import { NOON_HOUR, padToTwoDigits } from '../../src/domain/clockDigits';
import { useSetting } from '../../src/hooks/useSetting';
import type { DateTimePickerProps } from '../../src/platform/DateTimePicker';
import { NumberSegment } from './NumberSegment';

const MINUTE_STEP = 5;

/** `<input type="time">` follows the system's locale; this follows the app's clock setting. */
export function TimeInput({ value, onChange }: Pick<DateTimePickerProps, 'value' | 'onChange'>) {
  const { t } = useTranslation();
  const [clockFormat] = useSetting('clock');
  const [hour = 0, minute = 0] = value.split(':').map(Number);
  const periodStartHour = hour < NOON_HOUR ? 0 : NOON_HOUR;
  const setTime = (newHour: number, newMinute = minute) =>
    onChange(`${padToTwoDigits(newHour)}:${padToTwoDigits(newMinute)}`);

  const hourProps =
    clockFormat === '24h'
      ? { min: 0, max: 23, value: hour, onChange: setTime }
      : {
          min: 1,
          max: NOON_HOUR,
          value: hour % NOON_HOUR || NOON_HOUR,
          onChange: (newHour: number) => setTime(periodStartHour + (newHour % NOON_HOUR)),
        };

  return (
    <div className="time-input">
      <div dir="ltr" className="time-digits">
        <NumberSegment label={t('picker.hour')} step={1} {...hourProps} />:
        <NumberSegment
          label={t('picker.minute')}
          min={0}
          max={59}
          step={MINUTE_STEP}
          value={minute}
          onChange={(newMinute) => setTime(hour, newMinute)}
        />
      </div>
      {clockFormat === '12h' && (
        <div role="radiogroup" aria-label={t('picker.dayPeriod')} className="day-periods">
          {[0, NOON_HOUR].map((startHour) => (
            <Chip
              key={startHour}
              text={t(startHour === 0 ? 'picker.am' : 'picker.pm')}
              isSelected={startHour === periodStartHour}
              onPress={() => setTime(startHour + (hour % NOON_HOUR))}
            />
          ))}
        </div>
      )}
    </div>
  );
}

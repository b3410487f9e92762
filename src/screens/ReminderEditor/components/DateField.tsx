import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/SwitchRow';
import { addDays } from '../../../domain/calendar';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { selectToday } from '../../../redux/selectors/listSelectors';
import { refreshClock } from '../../../redux/thunks/clockThunks';
import { useDraftField } from '../useDraftField';
import { PresetPicker } from './PresetPicker';

const DATE_PRESETS = [
  { textKey: 'common.today', dayOffset: 0 },
  { textKey: 'common.tomorrow', dayOffset: 1 },
  { textKey: 'editor.nextWeek', dayOffset: 7 },
] as const;

export function DateField() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useDateFormatter();
  const today = useAppSelector(selectToday);
  const [dueDate, setDueDate] = useDraftField('dueDate');

  // Reads the clock again, because midnight may have passed since the last render.
  const setDayOffset = (dayOffset: number) =>
    setDueDate(addDays(dispatch(refreshClock()).now.date, dayOffset));

  return (
    <>
      <SwitchRow
        icon={Calendar}
        title={t('editor.date')}
        detail={dueDate === null ? undefined : formatter.formatNamedDate(dueDate)}
        isOn={dueDate !== null}
        onChange={(isOn) => (isOn ? setDayOffset(0) : setDueDate(null))}
      />
      {/* The chips also show while the switch is off, so that a date takes one tap. */}
      <PresetPicker
        mode="date"
        value={dueDate}
        onValueNeeded={() => setDayOffset(0)}
        onChange={setDueDate}
        presets={DATE_PRESETS.map(({ textKey, dayOffset }) => ({
          text: t(textKey),
          isSelected: dueDate === addDays(today, dayOffset),
          onPress: () => setDayOffset(dayOffset),
        }))}
      />
    </>
  );
}

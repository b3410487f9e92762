import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/SwitchRow';
import { getDefaultTime } from '../../../domain/draft';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { refreshClock } from '../../../redux/thunks/clockThunks';
import { useDraftField } from '../useDraftField';
import { PresetPicker } from './PresetPicker';

const TIME_PRESETS = ['09:00', '12:00', '18:00'];

export function TimeField() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useDateFormatter();
  const [dueDate] = useDraftField('dueDate');
  const [dueTime, setDueTime] = useDraftField('dueTime');
  const hint = dueDate === null ? t('editor.timeNeedsDate') : undefined;

  return (
    <>
      <SwitchRow
        icon={Clock}
        title={t('editor.time')}
        detail={dueTime === null ? hint : formatter.formatTime(dueTime)}
        detailColor={dueTime === null ? 'textMuted' : 'accentStrong'}
        disabled={dueDate === null}
        isOn={dueTime !== null}
        onChange={(isOn) =>
          setDueTime(isOn ? getDefaultTime(dueDate, dispatch(refreshClock()).now) : null)
        }
      />
      {dueTime !== null && (
        <PresetPicker
          mode="time"
          value={dueTime}
          onChange={setDueTime}
          presets={TIME_PRESETS.map((time) => ({
            text: formatter.formatTime(time),
            isSelected: dueTime === time,
            onPress: () => setDueTime(time),
          }))}
        />
      )}
    </>
  );
}

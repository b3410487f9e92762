import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { IconRow } from '../../../components/IconRow';
import { LEAD_MINUTES } from '../../../domain/reminder';
import type { LeadMinutes } from '../../../domain/reminder';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { enableNotifications } from '../../../redux/thunks/notificationThunks';
import { useAlertStatus } from '../useAlertStatus';
import { useDraftField } from '../useDraftField';

const STATUS_COLORS = { scheduled: 'accentStrong', passed: 'textMuted', off: 'danger' } as const;

export function AlertField() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { kind, message } = useAlertStatus();
  const [dueTime] = useDraftField('dueTime');
  const [leadMinutes, setLeadMinutes] = useDraftField('leadMinutes');

  // Only the last chip names the unit, so that all five fit on one line.
  const getChipText = (minutes: LeadMinutes) => {
    if (minutes === 0) return t('editor.noLead');
    return minutes === LEAD_MINUTES.at(-1) ? t('common.minutes', { minutes }) : String(minutes);
  };

  return (
    <>
      <IconRow
        icon={kind === 'scheduled' ? Bell : BellOff}
        title={t('editor.alert')}
        detail={message}
        detailColor={STATUS_COLORS[kind]}
      >
        {kind === 'off' && (
          <Button
            variant="plain"
            label={t('editor.turnOn')}
            onPress={() => void dispatch(enableNotifications())}
          />
        )}
      </IconRow>
      {dueTime !== null && (
        <ChipGroup>
          {LEAD_MINUTES.map((minutes) => (
            <Chip
              key={minutes}
              text={getChipText(minutes)}
              label={minutes === 0 ? undefined : t('common.minutesBefore', { minutes })}
              isSelected={leadMinutes === minutes}
              onPress={() => setLeadMinutes(minutes)}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}

import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useTranslation } from 'react-i18next';
import { SNOOZE_MINUTES } from '../../../domain/settings';
import { usePlatform } from '../../../hooks/usePlatform';
import { useSetting } from '../../../hooks/useSetting';
import { LoginItemRow } from './LoginItemRow';
import { NotificationsRow } from './NotificationsRow';
import { SegmentedRow } from './SegmentedRow';
import { SettingsSection } from './SettingsSection';
import { SyncRow } from './SyncRow';

export function AlertsSection() {
  const { t } = useTranslation();
  const { loginItem } = usePlatform();
  const [snoozeMinutes, setSnoozeMinutes] = useSetting('snoozeMinutes');
  return (
    <SettingsSection title={t('settings.alertsSection')}>
      <NotificationsRow />
      <SegmentedRow
        icon={AlarmClock}
        title={t('settings.snooze')}
        options={SNOOZE_MINUTES}
        value={snoozeMinutes}
        getLabel={(minutes) => t('common.minutes', { minutes })}
        onChange={setSnoozeMinutes}
      />
      {loginItem && <LoginItemRow loginItem={loginItem} />}
      <SyncRow />
    </SettingsSection>
  );
}

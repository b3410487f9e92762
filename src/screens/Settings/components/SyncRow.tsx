import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionRow } from '../../../components/ActionRow';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { toWallClock } from '../../../domain/timeZone';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { resumeSync, syncNow } from '../../../redux/thunks/syncThunks';
import type { SyncStatus } from '../../../services/sync/SyncStatus';
import { useStyles } from './SyncRow.styles';

const STATUS_ICONS: Record<SyncStatus, LucideIcon> = {
  synced: CloudCheck,
  syncing: RefreshCw,
  waiting: Cloud,
  signedOut: CloudOff,
  quotaExceeded: CloudAlert,
  paused: CloudOff,
};

function useLastSyncText(): string | undefined {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const clock = useAppSelector((state) => state.system.clock);
  const lastSyncAt = useAppSelector((state) => state.settings.lastSyncAt);
  if (lastSyncAt === null) return undefined;
  const { date, time } = toWallClock(Date.parse(lastSyncAt), clock.timeZone);
  return date === clock.date
    ? t('sync.syncedAt', { time: formatter.formatTime(time) })
    : t('sync.syncedOn', { date: formatter.formatDateAndTime(date, time, 'compactDate') });
}

export function SyncRow() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.sync.status);
  const lastSyncText = useLastSyncText();
  const isDelayed = status === 'waiting' || status === 'quotaExceeded';
  const needsAttention = status === 'quotaExceeded' || status === 'paused';
  const statusText = status === 'synced' ? lastSyncText : t(`sync.${status}`);

  return (
    <>
      <ActionRow
        icon={STATUS_ICONS[status]}
        title={t(status === 'signedOut' ? 'sync.signedOutTitle' : 'sync.title')}
        detail={isDelayed && lastSyncText ? `${statusText} · ${lastSyncText}` : statusText}
        detailColor={needsAttention ? 'danger' : 'textMuted'}
        hasChevron={false}
        accessibilityHint={t('sync.syncNow')}
        onPress={() => void dispatch(syncNow())}
      />
      {status === 'paused' && (
        <View style={styles.resume}>
          <Text variant="detail" color="textMuted">
            {t('sync.pausedMessage')}
          </Text>
          <Button label={t('sync.resume')} onPress={() => void dispatch(resumeSync())} />
        </View>
      )}
    </>
  );
}

import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../../components/ActionRow';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { enableNotifications } from '../../../redux/thunks/notificationThunks';

export function NotificationsRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const permission = useAppSelector((state) => state.notifications.permission);
  const status = permission === null ? undefined : t(`settings.permission.${permission}`);
  const needsAttention = permission === 'denied' || permission === 'inexact';
  return (
    <ActionRow
      icon={permission === 'denied' ? BellOff : Bell}
      title={t('settings.notifications')}
      detail={needsAttention ? status : undefined}
      detailColor="danger"
      value={needsAttention ? undefined : status}
      onPress={() => void dispatch(enableNotifications())}
    />
  );
}

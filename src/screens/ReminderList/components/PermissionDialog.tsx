import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/Dialog';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { enableNotifications } from '../../../redux/thunks/notificationThunks';
import { updateSettings } from '../../../redux/thunks/settingsThunks';

export function PermissionDialog() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const closeDialog = () => dispatch(updateSettings({ hasSeenPermissionExplanation: true }));
  return (
    <Dialog
      icon={BellRing}
      title={t('permission.title')}
      message={t('permission.message')}
      onDismiss={closeDialog}
      buttons={[
        { label: t('permission.allow'), onPress: () => void dispatch(enableNotifications()) },
        {
          label: t('permission.notNow'),
          variant: 'plain',
          color: 'textMuted',
          onPress: closeDialog,
        },
      ]}
    />
  );
}

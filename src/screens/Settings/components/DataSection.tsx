import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import History from 'lucide-react-native/icons/history';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../../components/ActionRow';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { exportReminders, importReminders } from '../../../redux/thunks/transferThunks';
import { SettingsSection } from './SettingsSection';

export function DataSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const completedCount = useAppSelector((state) => state.reminders.completed.length);
  return (
    <SettingsSection title={t('settings.dataSection')}>
      <ActionRow
        icon={History}
        title={t('completed.title')}
        value={String(completedCount)}
        onPress={() => navigation.navigate('Completed')}
      />
      <ActionRow
        icon={Upload}
        title={t('transfer.export')}
        onPress={() => void dispatch(exportReminders())}
      />
      <ActionRow
        icon={Download}
        title={t('transfer.import')}
        onPress={() => void dispatch(importReminders())}
      />
    </SettingsSection>
  );
}

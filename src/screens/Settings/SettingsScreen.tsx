import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { version } from '../../../package.json';
import { SubScreen } from '../../components/SubScreen';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useAppStore';
import { AlertsSection } from './components/AlertsSection';
import { DataSection } from './components/DataSection';
import { DisplaySection } from './components/DisplaySection';
import { TransferDialog } from './components/TransferDialog';
import { useStyles } from './SettingsScreen.styles';

export function SettingsScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const transfer = useAppSelector((state) => state.transfer);
  return (
    <SubScreen
      title={t('settings.title')}
      dialog={transfer && <TransferDialog transfer={transfer} />}
    >
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <View style={styles.sections}>
          <DisplaySection />
          <AlertsSection />
          <DataSection />
          <View style={styles.footer}>
            <Text variant="detail" color="textMuted" style={styles.footerText}>
              {t('settings.privacy')}
            </Text>
            <Text variant="detail" color="textMuted" style={styles.footerText}>
              {t('settings.version', { version })}
            </Text>
          </View>
        </View>
      </ScrollView>
    </SubScreen>
  );
}

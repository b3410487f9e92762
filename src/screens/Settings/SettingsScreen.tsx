import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { version } from '../../../package.json';
import { SubScreen } from '../../components/SubScreen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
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
  const transfer = useAppSelector((state) => state.transfer);
  return (
    <SubScreen
      title={t('settings.title')}
      dialog={transfer && <TransferDialog transfer={transfer} />}
    >
      <ScreenScrollView>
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
      </ScreenScrollView>
    </SubScreen>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectLanguage } from '../../../redux/selectors/settingsSelectors';
import { useStyles } from './SettingsSection.styles';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  const language = useAppSelector(selectLanguage);
  return (
    <View>
      <Text role="heading" variant="overline" color="accentStrong" style={styles.title}>
        {/* `textTransform` ignores the app's language, and Turkish capitalizes i as İ. */}
        {title.toLocaleUpperCase(language)}
      </Text>
      <Card>{children}</Card>
    </View>
  );
}

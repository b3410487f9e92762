import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../../components/ActionRow';
import { CLOCK_FORMATS, COLOR_SCHEMES } from '../../../domain/settings';
import { useSetting } from '../../../hooks/useSetting';
import { getLanguageName } from '../../../i18n/getLanguageName';
import { AccentRow } from './AccentRow';
import { SegmentedRow } from './SegmentedRow';
import { SettingsSection } from './SettingsSection';

export function DisplaySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [theme, setTheme] = useSetting('theme');
  const [clockFormat, setClockFormat] = useSetting('clock');
  const [language] = useSetting('language');
  return (
    <SettingsSection title={t('settings.displaySection')}>
      <SegmentedRow
        icon={SunMoon}
        title={t('settings.appearance')}
        options={COLOR_SCHEMES}
        value={theme}
        getLabel={(option) => t(`settings.theme.${option}`)}
        onChange={setTheme}
      />
      <AccentRow />
      <SegmentedRow
        icon={Clock}
        title={t('settings.clock')}
        options={CLOCK_FORMATS}
        value={clockFormat}
        getLabel={(option) => t(`settings.clockFormat.${option}`)}
        onChange={setClockFormat}
      />
      <ActionRow
        icon={Languages}
        title={t('settings.language')}
        value={getLanguageName(language, t)}
        onPress={() => navigation.navigate('Language')}
      />
    </SettingsSection>
  );
}

import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SubScreen } from '../../components/SubScreen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { LANGUAGE_SETTINGS } from '../../domain/settings';
import { useSetting } from '../../hooks/useSetting';
import { getLanguageName } from '../../i18n/getLanguageName';
import { useStyles } from './LanguageScreen.styles';

export function LanguageScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [language, setLanguage] = useSetting('language');
  return (
    <SubScreen title={t('settings.language')}>
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <View role="radiogroup" style={styles.options}>
          <Card>
            {LANGUAGE_SETTINGS.map((option) => (
              <Touchable
                key={option}
                role="radio"
                label={getLanguageName(option, t)}
                aria-checked={option === language}
                onPress={() => setLanguage(option)}
                style={styles.option}
                pressedStyle={styles.pressedOption}
              >
                <Text variant="row" color={option === language ? 'accentStrong' : 'text'}>
                  {getLanguageName(option, t)}
                </Text>
                {option === language && <Icon icon={Check} color="accentStrong" weight="bold" />}
              </Touchable>
            ))}
          </Card>
        </View>
      </ScrollView>
    </SubScreen>
  );
}

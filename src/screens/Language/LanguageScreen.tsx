import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SubScreen } from '../../components/SubScreen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { LANGUAGE_SETTINGS } from '../../domain/settings';
import { useSetting } from '../../hooks/useSetting';
import { getLanguageName } from '../../i18n/getLanguageName';
import { useStyles } from './LanguageScreen.styles';

export function LanguageScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [language, setLanguage] = useSetting('language');
  return (
    <SubScreen title={t('settings.language')}>
      <ScreenScrollView>
        <View role="radiogroup">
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
      </ScreenScrollView>
    </SubScreen>
  );
}

import Palette from 'lucide-react-native/icons/palette';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconRow } from '../../../components/IconRow';
import { Touchable } from '../../../components/Touchable';
import { ACCENTS } from '../../../domain/settings';
import { useSetting } from '../../../hooks/useSetting';
import { getColors } from '../../../theme/colors';
import { useTheme } from '../../../theme/theme';
import { useStyles } from './AccentRow.styles';

export function AccentRow() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const [accent, setAccent] = useSetting('accent');
  return (
    <IconRow icon={Palette} title={t('settings.color')}>
      <View role="radiogroup" aria-label={t('settings.color')} style={styles.group}>
        {ACCENTS.map((option) => (
          <Touchable
            key={option}
            role="radio"
            label={t(`settings.accent.${option}`)}
            aria-checked={option === accent}
            onPress={() => setAccent(option)}
            style={styles.target}
          >
            <View style={[styles.ring, option === accent && styles.selectedRing]}>
              <View
                style={[styles.swatch, { backgroundColor: getColors(colorScheme, option).accent }]}
              />
            </View>
          </Touchable>
        ))}
      </View>
    </IconRow>
  );
}

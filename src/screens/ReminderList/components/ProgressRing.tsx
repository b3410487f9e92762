import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../theme/theme';
import { useStyles } from './ProgressRing.styles';

/** A longer fraction does not fit in the ring, which then shows only the number done. */
const MAX_FRACTION_LENGTH = 5;

interface ProgressRingProps {
  doneCount: number;
  totalCount: number;
}

export function ProgressRing({ doneCount, totalCount }: ProgressRingProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, sizes, strokes } = useTheme();
  const center = sizes.target / 2;
  const radius = center - strokes.progress / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: strokes.progress,
  };
  const fraction = `${doneCount}/${totalCount}`;

  return (
    <View
      accessible
      role="img"
      aria-label={t('list.progress', { done: doneCount, total: totalCount })}
      style={styles.ring}
    >
      <View style={styles.circles}>
        <Svg width={sizes.target} height={sizes.target}>
          <Circle {...circleProps} stroke={colors.surface} />
          {doneCount > 0 && (
            <Circle
              {...circleProps}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[(circumference * doneCount) / totalCount, circumference]}
            />
          )}
        </Svg>
      </View>
      {doneCount === totalCount ? (
        <Icon icon={Check} color="onTint" weight="bold" />
      ) : (
        <Text variant="tiny" color="onTint" allowFontScaling={false}>
          {fraction.length <= MAX_FRACTION_LENGTH ? fraction : doneCount}
        </Text>
      )}
    </View>
  );
}

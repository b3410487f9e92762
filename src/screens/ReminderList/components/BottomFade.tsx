import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../../theme/theme';
import { useStyles } from './BottomFade.styles';

/** Fades the rows out as they scroll under the quick-add field. */
export function BottomFade() {
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height={spacing.xxxl}>
        <Defs>
          <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#fade)" />
      </Svg>
      <View style={styles.solid} />
    </View>
  );
}

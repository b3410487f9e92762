import { useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme/theme';

interface FadeProps {
  /** The edge that has the full background color. The other one is transparent. */
  opaqueEdge: 'top' | 'bottom';
  height: number;
}

/** Softens the line where scrolling rows are cut off. */
export function Fade({ opaqueEdge, height }: FadeProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <Svg width="100%" height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop
            offset="0"
            stopColor={colors.background}
            stopOpacity={opaqueEdge === 'top' ? 1 : 0}
          />
          <Stop
            offset="1"
            stopColor={colors.background}
            stopOpacity={opaqueEdge === 'top' ? 0 : 1}
          />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };
const STROKE_WIDTHS = { light: 1.8, regular: 2.2, bold: 3.2 };

interface IconProps {
  icon: LucideIcon;
  color: ColorName;
  size?: 'iconSmall' | 'icon' | 'iconLarge' | 'iconHuge';
  weight?: keyof typeof STROKE_WIDTHS;
  /** Mirrors the icon in a right-to-left layout. */
  isDirectional?: boolean;
}

export function Icon(props: IconProps) {
  const { icon: Glyph, color, size = 'icon', weight = 'regular', isDirectional = false } = props;
  const { colors, sizes, direction } = useTheme();
  return (
    <View aria-hidden style={isDirectional && direction === 'rtl' && MIRRORED_STYLE}>
      <Glyph size={sizes[size]} color={colors[color]} strokeWidth={STROKE_WIDTHS[weight]} />
    </View>
  );
}

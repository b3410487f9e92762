import { Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import type { TextVariant } from '../theme/typography';

interface TextProps extends NativeTextProps {
  variant: TextVariant;
  color?: ColorName;
}

export function Text({ variant, color = 'text', style, ...props }: TextProps) {
  const { typography, colors } = useTheme();
  return <NativeText {...props} style={[typography[variant], { color: colors[color] }, style]} />;
}

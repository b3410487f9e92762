import type { LucideIcon } from 'lucide-react-native';
import type { Ref } from 'react';
import type { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { useStyles } from './Button.styles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'plain';
  /** The color of the fill, or of the label of a plain button. */
  color?: Extract<ColorName, 'accentStrong' | 'danger' | 'textMuted'>;
  icon?: LucideIcon;
  disabled?: boolean;
  maxFontSizeMultiplier?: number;
  ref?: Ref<View>;
}

export function Button(props: ButtonProps) {
  const {
    variant = 'filled',
    color = 'accentStrong',
    icon,
    maxFontSizeMultiplier,
    ...rest
  } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const isFilled = variant === 'filled';
  const labelColor = isFilled ? 'onFill' : color;
  return (
    <Touchable
      {...rest}
      role="button"
      style={[styles.button, isFilled && [styles.filled, { backgroundColor: colors[color] }]]}
    >
      {icon && <Icon icon={icon} color={labelColor} />}
      <Text
        variant="button"
        color={labelColor}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {props.label}
      </Text>
    </Touchable>
  );
}

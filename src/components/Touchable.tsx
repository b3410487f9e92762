import type { Ref } from 'react';
import { Pressable } from 'react-native';
import type { PressableProps, Role, StyleProp, View, ViewStyle } from 'react-native';
import { OPACITY } from '../theme/effects';

const PRESSED_STYLE = { opacity: OPACITY.pressed };
const DISABLED_STYLE = { opacity: OPACITY.disabled };

interface TouchableProps extends Omit<PressableProps, 'style'> {
  role: Role;
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: it has a role, a label and a pressed state. */
export function Touchable({
  label,
  style,
  pressedStyle = PRESSED_STYLE,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      {...props}
      aria-label={label}
      style={({ pressed }) => [style, pressed && pressedStyle, props.disabled && DISABLED_STYLE]}
    />
  );
}

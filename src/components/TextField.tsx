import type { Ref } from 'react';
import { TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';
import { getTextDirection } from '../domain/textDirection';
import { useTheme } from '../theme/theme';
import type { TextVariant } from '../theme/typography';

interface TextFieldProps extends TextInputProps {
  variant: TextVariant;
  /** What a screen reader says. */
  label: string;
  value: string;
  ref?: Ref<TextInput>;
}

export function TextField({ variant, label, style, ...props }: TextFieldProps) {
  const { colors, colorScheme, direction, typography } = useTheme();
  const writingDirection = getTextDirection(props.value) ?? direction;
  // iOS draws single-line text off center when it has a `lineHeight`.
  const lineHeight = props.multiline ? typography[variant].lineHeight : undefined;
  return (
    <TextInput
      {...props}
      aria-label={label}
      autoComplete="off"
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      style={[typography[variant], { color: colors.text, lineHeight, writingDirection }, style]}
    />
  );
}

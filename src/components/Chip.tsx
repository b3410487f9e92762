import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './Chip.styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  text: string;
  /** What a screen reader says, where `text` is too short. */
  label?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ text, label = text, isSelected, onPress }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text variant="label" color={isSelected ? 'onFill' : 'textMuted'} style={styles.text}>
        {text}
      </Text>
    </Touchable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.group}>
      {children}
    </View>
  );
}

import { Children } from 'react';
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

/** One line of chips. When they do not fit, it breaks in the middle, so that none is left alone. */
export function ChipGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const chips = Children.toArray(children);
  const middleIndex = Math.floor(chips.length / 2);
  return (
    <View role="radiogroup" style={styles.group}>
      {[chips.slice(0, middleIndex), chips.slice(middleIndex)].map((half, index) => (
        <View key={index} style={[styles.half, { flexGrow: half.length }]}>
          {half}
        </View>
      ))}
    </View>
  );
}

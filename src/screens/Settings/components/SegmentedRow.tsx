import { View } from 'react-native';
import { IconRow } from '../../../components/IconRow';
import type { IconRowProps } from '../../../components/IconRow';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useStyles } from './SegmentedRow.styles';

interface SegmentedRowProps<Value> extends IconRowProps {
  options: readonly Value[];
  value: Value;
  getLabel: (option: Value) => string;
  onChange: (option: Value) => void;
}

export function SegmentedRow<Value extends string | number>(props: SegmentedRowProps<Value>) {
  const { options, value, getLabel, onChange, ...rowProps } = props;
  const styles = useStyles();
  return (
    <IconRow {...rowProps}>
      <View role="radiogroup" aria-label={rowProps.title} style={styles.group}>
        <View style={styles.track} />
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            label={getLabel(option)}
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={styles.target}
          >
            <View style={[styles.segment, option === value && styles.selectedSegment]}>
              <Text variant="caption" color={option === value ? 'onFill' : 'textMuted'}>
                {getLabel(option)}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </IconRow>
  );
}

import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTransitionStyle } from '../hooks/useTransitionStyle';
import { IconRow } from './IconRow';
import type { IconRowProps } from './IconRow';
import { useStyles } from './SwitchRow.styles';
import { Touchable } from './Touchable';

interface SwitchRowProps extends IconRowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

/** An `IconRow` with a switch. React Native's own has a fixed size, too large for the popover. */
export function SwitchRow({ isOn, onChange, disabled, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const transition = useTransitionStyle(['backgroundColor', 'transform']);
  return (
    <IconRow {...rowProps}>
      <Touchable
        role="switch"
        label={rowProps.title}
        aria-checked={isOn}
        disabled={disabled}
        onPress={() => onChange(!isOn)}
        style={styles.target}
      >
        <Animated.View style={[styles.track, isOn && styles.trackOn, transition]}>
          <Animated.View style={[isOn ? styles.thumbOn : styles.thumbOff, transition]}>
            <View style={styles.thumb} />
          </Animated.View>
        </Animated.View>
      </Touchable>
    </IconRow>
  );
}

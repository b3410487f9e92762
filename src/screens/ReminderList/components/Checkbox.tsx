import Check from 'lucide-react-native/icons/check';
import { useContext } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { DURATIONS_MS } from '../../../theme/effects';
import { RowMotionContext } from './AnimatedCell';
import { useStyles } from './Checkbox.styles';

const FILL_ANIMATION = ZoomIn.duration(DURATIONS_MS.short);

function CheckMark() {
  const styles = useStyles();
  const isAnimated = useContext(RowMotionContext);
  return (
    <Animated.View entering={isAnimated ? FILL_ANIMATION : undefined} style={styles.fill}>
      <Icon icon={Check} color="onFill" size="iconSmall" weight="bold" />
    </Animated.View>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  isOverdue: boolean;
  onPress: () => void;
}

export function Checkbox({ label, isChecked, isOverdue, onPress }: CheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.box}>
        <View
          style={[styles.ring, isOverdue && styles.overdueRing, isChecked && styles.checkedRing]}
        />
        {isChecked && <CheckMark />}
      </View>
    </Touchable>
  );
}

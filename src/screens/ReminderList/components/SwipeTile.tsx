import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../theme/theme';
import { MAX_FIXED_FONT_SCALE } from '../../../theme/typography';
import type { RowAction } from '../useRowActions';
import { useStyles } from './SwipeTile.styles';

interface SwipeTileProps {
  action: RowAction;
  /** From 0 while this side is closed to 1 when it is open. */
  progress: SharedValue<number>;
  onPressed: () => void;
}

export function SwipeTile({ action, progress, onPressed }: SwipeTileProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(progress.value, 1) }));
  return (
    <Animated.View style={[styles.container, fadeStyle]}>
      <Touchable
        role="button"
        label={action.label}
        onPress={() => {
          onPressed();
          action.onPress();
        }}
        style={[styles.tile, { backgroundColor: colors[action.color] }]}
      >
        <Icon icon={action.icon} color="onFill" />
        <Text
          variant="tiny"
          color="onFill"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {action.tileText}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

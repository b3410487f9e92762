import { createContext, useContext } from 'react';
import type { Ref } from 'react';
import type { View, ViewProps, ViewStyle } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useTransitionStyle } from '../../../hooks/useTransitionStyle';
import { DURATIONS_MS } from '../../../theme/effects';

/** The delay lets the checkbox fill, or a deleted row fade, before the other rows move. */
export const ROW_MOTION = { delayMs: DURATIONS_MS.short, durationMs: DURATIONS_MS.medium };
const NO_MOTION = { delayMs: 0, durationMs: 0 };

const ENTERING_ANIMATION = FadeInDown.delay(ROW_MOTION.delayMs).duration(ROW_MOTION.durationMs);
const EXITING_ANIMATION = FadeOut.delay(ROW_MOTION.delayMs / 2).duration(ROW_MOTION.delayMs);

/** True just after reminders change. At other times a cell moves only because it is recycled. */
export const RowMotionContext = createContext(false);

interface AnimatedCellProps extends ViewProps {
  style: ViewStyle;
  ref?: Ref<View>;
}

export function AnimatedCell({
  style: { position, top, left, width },
  ...props
}: AnimatedCellProps) {
  const isAnimated = useContext(RowMotionContext);
  const transition = useTransitionStyle(['top'], isAnimated ? ROW_MOTION : NO_MOTION);
  return (
    <Animated.View
      {...props}
      entering={isAnimated ? ENTERING_ANIMATION : undefined}
      exiting={isAnimated ? EXITING_ANIMATION : undefined}
      style={[{ position, top, left, width }, transition]}
    />
  );
}

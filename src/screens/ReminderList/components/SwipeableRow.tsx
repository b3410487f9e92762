import { useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { I18nManager, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SharedValue } from 'react-native-reanimated';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { swipeEnded, swipeStarted } from '../../../redux/slices/listSlice';
import { useTheme } from '../../../theme/theme';
import type { RowAction } from '../useRowActions';
import { useStyles } from './SwipeableRow.styles';
import { SwipeTile } from './SwipeTile';

/** Swipeable lays out its sides for the direction that the app had at launch. */
const LAUNCH_DIRECTION = I18nManager.isRTL ? 'rtl' : 'ltr';

interface SwipeableRowProps {
  reminderId: string;
  isSwiped: boolean;
  actions: RowAction[];
  children: ReactNode;
}

/** Reveals Delete at the row's end and Tomorrow at its start. One row is open at a time. */
export function SwipeableRow({ reminderId, isSwiped, actions, children }: SwipeableRowProps) {
  const styles = useStyles();
  const { direction } = useTheme();
  const dispatch = useAppDispatch();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // Runs when another row is swiped, an action is pressed, or FlashList recycles this row.
  useEffect(() => {
    if (!isSwiped) return;
    const swipeable = swipeableRef.current;
    return () => {
      swipeable?.close();
      dispatch(swipeEnded(reminderId));
    };
  }, [dispatch, isSwiped, reminderId]);

  const startSwipe = () => dispatch(swipeStarted(reminderId));
  const endSwipe = () => dispatch(swipeEnded(reminderId));
  const createSideRenderer = (name: RowAction['name']) => {
    const action = actions.find((candidate) => candidate.name === name);
    if (!action) return undefined;
    // Swipeable measures the side as the drag starts, so only its tile is mounted on demand.
    return (progress: SharedValue<number>) => (
      <View style={[name === 'delete' ? styles.endSide : styles.startSide, { direction }]}>
        {isSwiped && <SwipeTile action={action} progress={progress} onPressed={endSwipe} />}
      </View>
    );
  };

  return (
    <Swipeable
      ref={swipeableRef}
      renderLeftActions={createSideRenderer(direction === 'rtl' ? 'delete' : 'tomorrow')}
      renderRightActions={createSideRenderer(direction === 'rtl' ? 'tomorrow' : 'delete')}
      onSwipeableOpenStartDrag={startSwipe}
      // A scroll event during the drag ends the swipe, so the release starts it again.
      onSwipeableWillOpen={startSwipe}
      onSwipeableClose={endSwipe}
      overshootFriction={8}
      enableTrackpadTwoFingerGesture
      containerStyle={[styles.container, { direction: LAUNCH_DIRECTION }]}
    >
      <View style={{ direction }}>{children}</View>
    </Swipeable>
  );
}

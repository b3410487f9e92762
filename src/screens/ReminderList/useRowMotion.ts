import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useState } from 'react';
import type { RefObject } from 'react';
import type { ListItem } from '../../domain/listItems';
import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import { ROW_MOTION } from './components/AnimatedCell';

/** Enables row motion from a change of reminders until the motion ends or the list scrolls. */
export function useRowMotion(listRef: RefObject<FlashListRef<ListItem> | null>) {
  const store = useAppStore();
  const reminders = useAppSelector((state) => state.reminders);
  const [settledReminders, setSettledReminders] = useState(reminders);

  // FlashList must hear of the change before it renders, or it recycles the cells that should move.
  useEffect(
    () =>
      store.subscribe(() => {
        if (store.getState().reminders === reminders) return;
        listRef.current?.prepareForLayoutAnimationRender();
      }),
    [listRef, reminders, store],
  );

  useEffect(() => {
    if (reminders === settledReminders) return;
    const motionMs = ROW_MOTION.delayMs + ROW_MOTION.durationMs;
    const timer = setTimeout(() => setSettledReminders(reminders), motionMs);
    return () => clearTimeout(timer);
  }, [reminders, settledReminders]);

  return {
    isRowMotionEnabled: reminders !== settledReminders,
    stopRowMotion: () => setSettledReminders(reminders),
  };
}

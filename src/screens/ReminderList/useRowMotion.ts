import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useState } from 'react';
import type { RefObject } from 'react';
import type { ListItem } from '../../domain/listItems';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectSections } from '../../redux/selectors/listSelectors';
import { ROW_MOTION } from './components/AnimatedCell';

/**
 * Enables row motion from a change of reminders until the motion ends or the list scrolls.
 * `sections` gets that change one render later, because a cell needs its exiting animation in the
 * render before the one that removes it.
 */
export function useRowMotion(listRef: RefObject<FlashListRef<ListItem> | null>) {
  const reminders = useAppSelector((state) => state.reminders);
  const latestSections = useAppSelector(selectSections);
  const [listedReminders, setListedReminders] = useState(reminders);
  const [settledReminders, setSettledReminders] = useState(reminders);
  const [sections, setSections] = useState(latestSections);
  const isListEmpty = sections.length === 0;
  const areSectionsStale = reminders !== listedReminders;
  if (!areSectionsStale && sections !== latestSections) setSections(latestSections);

  useEffect(() => {
    if (!areSectionsStale) return;
    const timer = setTimeout(() => {
      // Without this call, FlashList recycles the cells that should move.
      listRef.current?.prepareForLayoutAnimationRender();
      setListedReminders(reminders);
      // An empty list has measured no row, so its first one would slide from a rough estimate.
      if (isListEmpty) setSettledReminders(reminders);
    }, 0);
    return () => clearTimeout(timer);
  }, [areSectionsStale, isListEmpty, listRef, reminders]);

  useEffect(() => {
    if (areSectionsStale || reminders === settledReminders) return;
    const motionMs = ROW_MOTION.delayMs + ROW_MOTION.durationMs;
    const timer = setTimeout(() => setSettledReminders(reminders), motionMs);
    return () => clearTimeout(timer);
  }, [areSectionsStale, reminders, settledReminders]);

  return {
    sections,
    areSectionsStale,
    isRowMotionEnabled: reminders !== settledReminders,
    stopRowMotion: () => setSettledReminders(reminders),
  };
}

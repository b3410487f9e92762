import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { usePlatform } from '../../hooks/usePlatform';
import { hasUnsavedChanges } from '../../redux/slices/editorSlice';
import { rowSelected } from '../../redux/slices/listSlice';

/** Returns the ref of the quick-add field, and decides when the field takes the focus. */
export function useQuickAddFocus() {
  const inputRef = useRef<TextInput>(null);
  const { density, keyCommands } = usePlatform();
  const store = useAppStore();
  const navigation = useNavigation();
  const isListFocused = useIsFocused();

  // The command also closes any screen above the list, unless that holds a changed draft.
  useEffect(
    () =>
      keyCommands.onCommand((command) => {
        if (command !== 'focusQuickAdd') return false;
        if (navigation.isFocused()) {
          inputRef.current?.focus();
        } else if (!hasUnsavedChanges(store.getState().editor)) {
          store.dispatch(rowSelected(null));
          navigation.dispatch(StackActions.popToTop());
        }
        return true;
      }),
    [keyCommands, navigation, store],
  );

  // The popover has no on-screen keyboard, so it is ready for the next reminder after each Save.
  useEffect(() => {
    const hasSelectedRow = store.getState().list.selectedId !== null;
    if (isListFocused && density === 'compact' && !hasSelectedRow) inputRef.current?.focus();
  }, [density, isListFocused, store]);

  return inputRef;
}

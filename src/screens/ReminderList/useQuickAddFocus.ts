import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { usePlatform } from '../../hooks/usePlatform';
import { hasUnsavedChanges } from '../../redux/slices/editorSlice';

/**
 * Returns the ref of the quick-add field, and focuses the field on the `focusQuickAdd` command.
 * It first closes any screen above the list, unless that would put a changed draft at risk.
 */
export function useQuickAddFocus() {
  const inputRef = useRef<TextInput>(null);
  const isFocusPendingRef = useRef(false);
  const { keyCommands } = usePlatform();
  const store = useAppStore();
  const navigation = useNavigation();
  const isListFocused = useIsFocused();

  useEffect(
    () =>
      keyCommands.onCommand((command) => {
        if (command !== 'focusQuickAdd') return false;
        if (navigation.isFocused()) {
          inputRef.current?.focus();
        } else if (!hasUnsavedChanges(store.getState().editor)) {
          isFocusPendingRef.current = true;
          navigation.dispatch(StackActions.popToTop());
        }
        return true;
      }),
    [keyCommands, navigation, store],
  );

  useEffect(() => {
    if (!isListFocused || !isFocusPendingRef.current) return;
    isFocusPendingRef.current = false;
    inputRef.current?.focus();
  }, [isListFocused]);

  return inputRef;
}

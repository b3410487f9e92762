import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import { swipeEnded } from '../../redux/slices/listSlice';

/** Closes the swiped row when the Editor or another screen opens. Returns the function that does. */
export function useSwipeDismissal() {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const formKey = useAppSelector((state) => state.editor.formKey);

  const closeSwipedRow = useCallback(() => {
    const { swipedId } = store.getState().list;
    if (swipedId !== null) store.dispatch(swipeEnded(swipedId));
  }, [store]);
  useEffect(closeSwipedRow, [closeSwipedRow, formKey, isFocused]);

  return closeSwipedRow;
}

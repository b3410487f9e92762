import { StackActions } from '@react-navigation/native';
import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppSelector } from '../hooks/useAppStore';
import { useIsSplitLayout } from '../hooks/useIsSplitLayout';
import { selectIsDiscardRequested } from '../redux/selectors/statusSelectors';

/** Shows the store's open Editor: as a sheet, or in the split layout as the pane beside the list. */
export function useEditorRoute(navigation: NavigationContainerRef<ReactNavigation.RootParamList>) {
  const isSplit = useIsSplitLayout();
  const isOpen = useAppSelector((state) => state.editor.isOpen);
  const formKey = useAppSelector((state) => state.editor.formKey);
  const isDiscardRequested = useAppSelector(selectIsDiscardRequested);

  useEffect(() => {
    const routeName = navigation.getCurrentRoute()?.name;
    if (!isOpen) {
      if (routeName === 'ReminderEditor') navigation.goBack();
      return;
    }
    if (routeName === 'ReminderEditor' && !isSplit) return;
    // Save returns to the list, also when a link or a notification opens the Editor from Settings.
    if (navigation.canGoBack()) navigation.dispatch(StackActions.popToTop());
    if (!isSplit) navigation.navigate('ReminderEditor');
  }, [formKey, isDiscardRequested, isOpen, isSplit, navigation]);
}

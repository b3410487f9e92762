import { StackActions } from '@react-navigation/native';
import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppSelector } from '../hooks/useAppStore';
import { useIsSplitLayout } from '../hooks/useIsSplitLayout';

/** Shows the store's open Editor: as a sheet, or in the split layout as the pane beside the list. */
export function useEditorRoute(navigation: NavigationContainerRef<ReactNavigation.RootParamList>) {
  const isSplit = useIsSplitLayout();
  const isOpen = useAppSelector((state) => state.editor.isOpen);
  const formKey = useAppSelector((state) => state.editor.formKey);

  useEffect(() => {
    const routeName = navigation.getCurrentRoute()?.name;
    if (!isOpen) {
      if (routeName === 'ReminderEditor') navigation.goBack();
    } else if (!isSplit) {
      navigation.navigate('ReminderEditor');
    } else if (routeName !== 'ReminderList') {
      navigation.dispatch(StackActions.popToTop());
    }
  }, [formKey, isOpen, isSplit, navigation]);
}

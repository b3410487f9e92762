import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useIsSplitLayout } from '../../hooks/useIsSplitLayout';
import { selectIsDiscardRequested } from '../../redux/selectors/statusSelectors';
import { editorCloseRequested, hasUnsavedChanges } from '../../redux/slices/editorSlice';
import { DiscardDialog } from './components/DiscardDialog';
import { EditorForm } from './components/EditorForm';
import { useStyles } from './ReminderEditorScreen.styles';

/** The Editor as the system's sheet. iOS starts it below the status bar; Android fills the window. */
export function ReminderEditorScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isSplit = useIsSplitLayout();
  const formKey = useAppSelector((state) => state.editor.formKey);
  const isChanged = useAppSelector((state) => hasUnsavedChanges(state.editor));
  const isDiscardRequested = useAppSelector(selectIsDiscardRequested);

  // Swipe-down and Back ask first when there are changes, and close the Editor when there are none.
  // When a rotation splits the layout, the sheet leaves and the draft moves to the pane.
  usePreventRemove(isChanged && !isSplit, () => dispatch(editorCloseRequested()));
  useEffect(() => {
    if (isChanged || isSplit) return;
    return navigation.addListener('beforeRemove', () => dispatch(editorCloseRequested()));
  }, [dispatch, isChanged, isSplit, navigation]);

  return (
    <Screen dialog={isDiscardRequested && <DiscardDialog />}>
      <View style={Platform.OS === 'ios' ? styles.grabber : { height: insets.top }} />
      <EditorForm key={formKey} />
    </Screen>
  );
}

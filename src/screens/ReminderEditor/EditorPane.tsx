import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useKeyCommands } from '../../hooks/useKeyCommands';
import { editorCloseRequested } from '../../redux/slices/editorSlice';
import { openNewReminder } from '../../redux/thunks/editorThunks';
import { EditorForm } from './components/EditorForm';

/** The Editor beside the list, in the split layout. */
export function EditorPane() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector((state) => state.editor.isOpen);
  const formKey = useAppSelector((state) => state.editor.formKey);

  // The pane is not a route, so Android's Back would otherwise leave the app.
  useKeyCommands((command) => {
    if (command !== 'dismiss' || !isOpen) return false;
    dispatch(editorCloseRequested());
    return true;
  });

  return (
    <View style={{ flex: 1, paddingTop: insets.top }}>
      {isOpen ? (
        <EditorForm key={formKey} />
      ) : (
        <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
          <EmptyState
            icon={SquarePen}
            title={t('editor.nothingSelectedTitle')}
            message={t('editor.nothingSelectedMessage')}
          >
            <Button
              label={t('editor.writeReminder')}
              onPress={() => dispatch(openNewReminder({}))}
            />
          </EmptyState>
        </ScrollView>
      )}
    </View>
  );
}

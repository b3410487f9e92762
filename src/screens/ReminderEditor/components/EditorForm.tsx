import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { usePlatform } from '../../../hooks/usePlatform';
import { deleteReminder } from '../../../redux/thunks/reminderThunks';
import { useDraftField } from '../useDraftField';
import { AlertField } from './AlertField';
import { DateField } from './DateField';
import { useStyles } from './EditorForm.styles';
import { EditorHeader } from './EditorHeader';
import { ReminderTextField } from './ReminderTextField';
import { RepeatField } from './RepeatField';
import { TimeField } from './TimeField';

export function EditorForm() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { density } = usePlatform();
  const reminderId = useAppSelector((state) => state.editor.form.reminderId);
  const [dueDate] = useDraftField('dueDate');

  return (
    // Edge-to-edge Android does not resize for the keyboard. On iOS the ScrollView adds the inset.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={styles.form}
    >
      <EditorHeader title={t(reminderId === null ? 'editor.newTitle' : 'editor.editTitle')} />
      <ScreenScrollView
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.cards}
      >
        <Card>
          <ReminderTextField autoFocus={reminderId === null || density === 'compact'} />
        </Card>
        <Card>
          <DateField />
          <TimeField />
        </Card>
        {dueDate !== null && (
          <Card>
            <AlertField />
            <RepeatField />
          </Card>
        )}
        {reminderId !== null && (
          <Button
            variant="plain"
            color="danger"
            icon={Trash}
            label={t('editor.delete')}
            onPress={() => void dispatch(deleteReminder(reminderId))}
          />
        )}
      </ScreenScrollView>
    </KeyboardAvoidingView>
  );
}

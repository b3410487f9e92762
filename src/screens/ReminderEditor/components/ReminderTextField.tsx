import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { MAX_TEXT_LENGTH, countCodePoints } from '../../../domain/reminder';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { saveDraft } from '../../../redux/thunks/editorThunks';
import { useDraftField } from '../useDraftField';
import { useStyles } from './ReminderTextField.styles';

const COUNTER_MIN_LENGTH = 900;

export function ReminderTextField({ autoFocus }: { autoFocus: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [text, setText] = useDraftField('text');
  const [isCaretAtEnd, setIsCaretAtEnd] = useState(autoFocus);
  const length = countCodePoints(text.trim());
  const isTooLong = length > MAX_TEXT_LENGTH;

  return (
    <View>
      <TextField
        variant="input"
        label={t('editor.textLabel')}
        placeholder={t('editor.textPlaceholder')}
        value={text}
        onChangeText={setText}
        autoFocus={autoFocus}
        selection={isCaretAtEnd ? { start: text.length, end: text.length } : undefined}
        onFocus={() => setIsCaretAtEnd(false)}
        multiline
        // Both make Return save: phones read `submitBehavior`, and the popover `blurOnSubmit`.
        blurOnSubmit
        submitBehavior="submit"
        enterKeyHint="done"
        onSubmitEditing={() => void dispatch(saveDraft())}
        style={styles.input}
      />
      {length >= COUNTER_MIN_LENGTH && (
        <View style={styles.counterRow}>
          {isTooLong && (
            <Text role="alert" variant="caption" color="danger" style={styles.error}>
              {t('editor.tooLong')}
            </Text>
          )}
          <Text variant="badge" color={isTooLong ? 'danger' : 'textMuted'}>
            {`${length}/${MAX_TEXT_LENGTH}`}
          </Text>
        </View>
      )}
    </View>
  );
}

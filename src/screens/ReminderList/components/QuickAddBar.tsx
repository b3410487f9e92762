import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { TextField } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { quickAddTextChanged } from '../../../redux/slices/editorSlice';
import { rowSelected } from '../../../redux/slices/listSlice';
import { openNewReminder } from '../../../redux/thunks/editorThunks';
import { useQuickAddFocus } from '../useQuickAddFocus';
import { useStyles } from './QuickAddBar.styles';

export function QuickAddBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const text = useAppSelector((state) => state.editor.quickAddText);
  const inputRef = useQuickAddFocus();

  const openEditor = () =>
    dispatch(openNewReminder({ text: text.trim() }, { isFromQuickAdd: true }));

  return (
    <View style={styles.bar}>
      <TextField
        ref={inputRef}
        variant="field"
        label={t('quickAdd.label')}
        placeholder={t('quickAdd.placeholder')}
        value={text}
        onChangeText={(newText) => dispatch(quickAddTextChanged(newText))}
        onFocus={() => dispatch(rowSelected(null))}
        onSubmitEditing={openEditor}
        enterKeyHint="next"
        style={styles.input}
      />
      <Touchable role="button" label={t('quickAdd.add')} onPress={openEditor} style={styles.button}>
        <Icon icon={Plus} color="onFill" size="iconLarge" weight="bold" />
      </Touchable>
    </View>
  );
}

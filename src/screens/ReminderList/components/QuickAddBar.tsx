import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { TextField } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import { useQuickAdd } from '../useQuickAdd';
import { useQuickAddFocus } from '../useQuickAddFocus';
import { DateChip } from './DateChip';
import { useStyles } from './QuickAddBar.styles';

export function QuickAddBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, typedDate, setText, handleFocus, dismissDate, openEditor } = useQuickAdd();
  const inputRef = useQuickAddFocus();

  return (
    <>
      {typedDate && <DateChip typedDate={typedDate} onDismiss={dismissDate} />}
      <View style={styles.bar}>
        <TextField
          ref={inputRef}
          variant="field"
          label={t('quickAdd.label')}
          placeholder={t('quickAdd.placeholder')}
          value={text}
          onChangeText={setText}
          onFocus={handleFocus}
          onSubmitEditing={openEditor}
          enterKeyHint="next"
          style={styles.input}
        />
        <Touchable
          role="button"
          label={t('quickAdd.add')}
          onPress={openEditor}
          style={styles.button}
        >
          <Icon icon={Plus} color="onFill" size="iconLarge" weight="bold" />
        </Touchable>
      </View>
    </>
  );
}

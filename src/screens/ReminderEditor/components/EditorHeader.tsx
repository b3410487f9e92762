import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { isValidText } from '../../../domain/reminder';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { editorClosed } from '../../../redux/slices/editorSlice';
import { saveDraft } from '../../../redux/thunks/editorThunks';
import { MAX_FIXED_FONT_SCALE } from '../../../theme/typography';
import { useStyles } from './EditorHeader.styles';

export function EditorHeader({ title }: { title: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const canSave = useAppSelector((state) => isValidText(state.editor.form.draft.text.trim()));
  return (
    <View style={styles.header}>
      <Button
        variant="plain"
        color="textMuted"
        label={t('common.cancel')}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        onPress={() => dispatch(editorClosed())}
      />
      <Text
        role="heading"
        variant="sheetTitle"
        numberOfLines={2}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <Button
        label={t('editor.save')}
        disabled={!canSave}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        onPress={() => void dispatch(saveDraft())}
      />
    </View>
  );
}

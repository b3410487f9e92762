import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/Dialog';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { discardCancelled, discardConfirmed } from '../../../redux/slices/editorSlice';

export function DiscardDialog() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const keepDraft = () => dispatch(discardCancelled());
  const discardDraft = () => dispatch(discardConfirmed());
  return (
    <Dialog
      icon={PencilOff}
      title={t('editor.discardTitle')}
      message={t('editor.discardMessage')}
      onDismiss={keepDraft}
      buttons={[
        { label: t('editor.keepEditing'), onPress: keepDraft },
        { label: t('editor.discard'), variant: 'plain', color: 'danger', onPress: discardDraft },
      ]}
    />
  );
}

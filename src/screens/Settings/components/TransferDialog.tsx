import Download from 'lucide-react-native/icons/download';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/Dialog';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { transferChanged } from '../../../redux/slices/transferSlice';
import type { Transfer } from '../../../redux/slices/transferSlice';
import { MAX_IMPORT_MEGABYTES } from '../../../services/importExport/readExportFile';
import { ImportSummaryDialog } from './ImportSummaryDialog';
import { ProgressBar } from './ProgressBar';

export function TransferDialog({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const closeDialog = () => dispatch(transferChanged(null));
  const errorProps = {
    icon: FileX,
    isError: true,
    buttons: [{ label: t('common.ok'), onPress: closeDialog }],
    onDismiss: closeDialog,
  };

  switch (transfer.status) {
    case 'importing':
      return (
        <Dialog icon={Download} title={t('transfer.importing')} buttons={[]}>
          <ProgressBar label={t('transfer.importing')} fraction={transfer.progress} />
        </Dialog>
      );
    case 'imported':
      return <ImportSummaryDialog summary={transfer.summary} onClose={closeDialog} />;
    case 'rejected': {
      const wasRead = transfer.cause !== 'unreadable';
      return (
        <Dialog
          {...errorProps}
          title={t(wasRead ? 'transfer.rejectedTitle' : 'transfer.unreadableTitle')}
          message={t(`transfer.rejection.${transfer.cause}`, { megabytes: MAX_IMPORT_MEGABYTES })}
        />
      );
    }
    case 'exportFailed':
      return (
        <Dialog
          {...errorProps}
          title={t('transfer.exportFailedTitle')}
          message={t('transfer.exportFailedMessage')}
        />
      );
  }
}

import FileCheck from 'lucide-react-native/icons/file-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dialog } from '../../../components/Dialog';
import { Text } from '../../../components/Text';
import type { ImportSummary } from '../../../services/importExport/importRecords';
import { useStyles } from './ImportSummaryDialog.styles';

const OUTCOMES = ['added', 'updated', 'skipped'] as const;

interface ImportSummaryDialogProps {
  summary: ImportSummary;
  onClose: () => void;
}

export function ImportSummaryDialog({ summary, onClose }: ImportSummaryDialogProps) {
  const { counts, invalidRecords } = summary;
  const { t } = useTranslation();
  const styles = useStyles();
  const countsText = OUTCOMES.filter((outcome) => counts[outcome] > 0)
    .map((outcome) => t(`transfer.${outcome}`, { count: counts[outcome] }))
    .join(t('formats.listSeparator'));

  return (
    <Dialog
      icon={FileCheck}
      title={t('transfer.summaryTitle')}
      message={countsText || t('transfer.noReminders')}
      buttons={[{ label: t('common.ok'), onPress: onClose }]}
      onDismiss={onClose}
    >
      {invalidRecords.length > 0 && (
        <View style={styles.invalidRecords}>
          {invalidRecords.map(({ index, field }) => (
            <Text key={index} variant="detail" color="textMuted">
              {field === null
                ? t('transfer.invalidRecord', { number: index + 1 })
                : t('transfer.invalidField', { number: index + 1, field })}
            </Text>
          ))}
        </View>
      )}
    </Dialog>
  );
}

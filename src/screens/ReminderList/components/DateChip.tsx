import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { TypedDate } from '../../../domain/typedDates/parseTypedDate';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useStyles } from './DateChip.styles';

interface DateChipProps {
  typedDate: TypedDate;
  onDismiss: () => void;
}

export function DateChip({ typedDate: { dueDate, dueTime }, onDismiss }: DateChipProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const date = useDateFormatter().formatDateAndTime(dueDate, dueTime, 'shortDate');
  useAnnouncement(date);
  return (
    <Touchable
      role="button"
      label={t('quickAdd.removeDate', { date })}
      onPress={onDismiss}
      style={styles.target}
    >
      <View style={styles.chip}>
        <Icon icon={Calendar} color="onTint" size="iconSmall" />
        <Text variant="label" color="onTint" style={styles.text}>
          {date}
        </Text>
        <Icon icon={X} color="onTint" size="iconSmall" weight="bold" />
      </View>
    </Touchable>
  );
}

import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { ReminderText } from '../../../components/ReminderText';
import { Text } from '../../../components/Text';
import { getCompletionTimestamp } from '../../../domain/reminder';
import type { Reminder } from '../../../domain/reminder';
import { toWallClock } from '../../../domain/timeZone';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { deleteReminder, setReminderDone } from '../../../redux/thunks/reminderThunks';
import { useStyles } from './CompletedRow.styles';

export const CompletedRow = memo(function CompletedRow({ reminder }: { reminder: Reminder }) {
  const { id, text } = reminder;
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const formatter = useDateFormatter();
  const timeZone = useAppSelector((state) => state.system.clock.timeZone);
  const { time } = toWallClock(Date.parse(getCompletionTimestamp(reminder)), timeZone);

  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <ReminderText text={text} color="text" />
        <Text variant="detail" color="textMuted">
          {t('completed.doneAt', { time: formatter.formatTime(time) })}
        </Text>
      </View>
      <IconButton
        icon={Undo2}
        isDirectional
        label={t('completed.restore', { text })}
        onPress={() => void dispatch(setReminderDone(id, false))}
      />
      <IconButton
        icon={Trash}
        color="textMuted"
        label={t('completed.delete', { text })}
        onPress={() => {
          // The filter's keyboard would cover the Undo toast.
          Keyboard.dismiss();
          void dispatch(deleteReminder(id));
        }}
      />
    </View>
  );
});

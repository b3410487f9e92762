import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { Timestamp } from '../../../domain/calendar';
import type { Reminder } from '../../../domain/reminder';
import { toWallClock } from '../../../domain/timeZone';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useStyles } from './RowDetails.styles';

function Detail({ icon, text }: { icon: LucideIcon; text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.detail}>
      <Icon icon={icon} color="textMuted" size="iconSmall" />
      <Text variant="detail" color="textMuted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

function SnoozeDetail({ snoozedUntil }: { snoozedUntil: Timestamp }) {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const timeZone = useAppSelector((state) => state.system.clock.timeZone);
  const time = formatter.formatTime(toWallClock(Date.parse(snoozedUntil), timeZone).time);
  return <Detail icon={AlarmClock} text={t('row.snoozedUntil', { time })} />;
}

/** The line under a row's text: its snooze or lead time, and its recurrence. */
export function RowDetails({ reminder }: { reminder: Reminder }) {
  const { dueTime, leadMinutes, snoozedUntil, recurrenceRule } = reminder;
  const { t } = useTranslation();
  const styles = useStyles();
  const activeSnooze = useAppSelector(({ system }) =>
    snoozedUntil && Date.parse(snoozedUntil) > system.clock.minuteStartMs ? snoozedUntil : null,
  );
  const hasLead = activeSnooze === null && dueTime !== null && leadMinutes > 0;
  if (activeSnooze === null && !hasLead && !recurrenceRule) return null;

  return (
    <View style={styles.details}>
      {activeSnooze !== null && <SnoozeDetail snoozedUntil={activeSnooze} />}
      {hasLead && <Detail icon={Bell} text={t('common.minutesBefore', { minutes: leadMinutes })} />}
      {recurrenceRule && <Detail icon={Repeat} text={t(`repeat.${recurrenceRule.frequency}`)} />}
    </View>
  );
}

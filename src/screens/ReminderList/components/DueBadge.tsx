import { View } from 'react-native';
import { Text } from '../../../components/Text';
import type { Reminder } from '../../../domain/reminder';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useTheme } from '../../../theme/theme';
import { useStyles } from './DueBadge.styles';

const BADGE_COLORS = {
  open: { text: 'onTint', fill: 'accentTint' },
  overdue: { text: 'danger', fill: 'dangerTint' },
  done: { text: 'textMuted', fill: 'background' },
} as const;

interface DueBadgeProps {
  reminder: Reminder;
  isOverdue: boolean;
  /** A hidden badge keeps its space. */
  isHidden: boolean;
}

/** A row's time. In Overdue, where the section does not tell the day, it adds the date. */
export function DueBadge({
  reminder: { dueDate, dueTime, done },
  isOverdue,
  isHidden,
}: DueBadgeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const formatter = useDateFormatter();
  const time = dueTime === null ? null : formatter.formatTime(dueTime);
  const label =
    isOverdue && dueDate !== null
      ? formatter.formatDateAndTime(dueDate, dueTime, 'compactDate')
      : time;
  if (label === null) return null;

  const { text, fill } = done ? BADGE_COLORS.done : BADGE_COLORS[isOverdue ? 'overdue' : 'open'];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, isHidden && styles.hidden]}>
      <Text variant="badge" color={text}>
        {label}
      </Text>
    </View>
  );
}

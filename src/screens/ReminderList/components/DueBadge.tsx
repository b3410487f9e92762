import { View } from 'react-native';
import { Text } from '../../../components/Text';
import type { Reminder } from '../../../domain/reminder';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type { ColorName } from '../../../theme/colors';
import { useTheme } from '../../../theme/theme';
import { useStyles } from './DueBadge.styles';

function Badge({ text, color, fill }: { text: string; color: ColorName; fill: ColorName }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <Text variant="badge" color={color}>
        {text}
      </Text>
    </View>
  );
}

interface DueBadgeProps {
  reminder: Reminder;
  isOverdue: boolean;
}

/** A row's time. In Overdue, where the section does not tell the day, it adds the date. */
export function DueBadge({ reminder: { dueDate, dueTime, done }, isOverdue }: DueBadgeProps) {
  const formatter = useDateFormatter();
  if (isOverdue && dueDate !== null) {
    const text = formatter.formatDateAndTime(dueDate, dueTime, 'compactDate');
    return <Badge text={text} color="danger" fill="dangerTint" />;
  }
  if (dueTime === null) return null;
  return (
    <Badge
      text={formatter.formatTime(dueTime)}
      color={done ? 'textMuted' : 'onTint'}
      fill={done ? 'background' : 'accentTint'}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SectionHeading } from '../domain/grouping';
import { useDateFormatter } from '../hooks/useDateFormatter';
import { useStyles } from './SectionHeader.styles';
import { Text } from './Text';

interface SectionHeaderProps {
  heading: SectionHeading;
  count: number;
  /** An action on the whole section. */
  children?: ReactNode;
}

export function SectionHeader({ heading, count, children }: SectionHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useDateFormatter();
  const color = heading.kind === 'overdue' ? 'danger' : 'text';
  const title =
    heading.kind === 'date'
      ? formatter.formatRelativeDate(heading.date, 'shortDate')
      : t(`list.${heading.kind}`);

  return (
    <View style={styles.header}>
      <View style={styles.labels}>
        <Text role="heading" variant="section" color={color} style={styles.title}>
          {title}
        </Text>
        {count > 0 && (
          <Text variant="label" color="textMuted">
            {count}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

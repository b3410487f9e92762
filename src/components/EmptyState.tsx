import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './EmptyState.styles';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  isError?: boolean;
  /** The next step, such as a button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, isError = false, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={[styles.circle, isError && styles.errorCircle]}>
        <View style={styles.tile}>
          <Icon
            icon={icon}
            color={isError ? 'danger' : 'accentStrong'}
            size="iconHuge"
            weight="light"
          />
        </View>
      </View>
      <View style={styles.labels}>
        <Text variant="heading" style={styles.text}>
          {title}
        </Text>
        <Text variant="body" color="textMuted" style={styles.text}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

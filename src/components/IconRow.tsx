import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { Icon } from './Icon';
import { useStyles } from './IconRow.styles';
import { Text } from './Text';

export interface IconRowProps {
  icon: LucideIcon;
  title: string;
  /** A second line under the title. */
  detail?: string;
  detailColor?: ColorName;
}

/** A row of a `Card`. Its `children` follow the title, on a line of their own if they need one. */
export function IconRow(props: IconRowProps & { children?: ReactNode }) {
  const { icon, title, detail, detailColor = 'accentStrong', children } = props;
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.iconTile}>
        <Icon icon={icon} color="onTint" />
      </View>
      <View style={styles.content}>
        <View style={[styles.labels, detail !== undefined && styles.labelsWithDetail]}>
          <Text variant="row">{title}</Text>
          {detail !== undefined && (
            <Text variant="caption" color={detailColor}>
              {detail}
            </Text>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

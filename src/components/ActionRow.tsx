import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from './ActionRow.styles';
import { Icon } from './Icon';
import { IconRow } from './IconRow';
import type { IconRowProps } from './IconRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionRowProps extends IconRowProps {
  onPress: () => void;
  value?: string;
  hasChevron?: boolean;
  /** For a row that expands in place. */
  isExpanded?: boolean;
  accessibilityHint?: string;
}

/** An `IconRow` that is a button. */
export function ActionRow(props: ActionRowProps) {
  const { onPress, value, hasChevron = true, isExpanded, accessibilityHint, ...rowProps } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      label={[props.title, props.detail, value].filter(Boolean).join(t('formats.listSeparator'))}
      aria-expanded={isExpanded}
      accessibilityHint={accessibilityHint}
      onPress={onPress}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      <IconRow {...rowProps}>
        <View style={styles.accessory}>
          {value !== undefined && (
            <Text variant="label" color="textMuted" style={styles.value}>
              {value}
            </Text>
          )}
          {hasChevron && (
            <Icon icon={isExpanded ? ChevronDown : ChevronRight} color="textMuted" isDirectional />
          )}
        </View>
      </IconRow>
    </Touchable>
  );
}

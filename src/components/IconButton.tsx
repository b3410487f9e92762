import type { LucideIcon } from 'lucide-react-native';
import type { ColorName } from '../theme/colors';
import { Icon } from './Icon';
import { useStyles } from './IconButton.styles';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Draws a round surface behind the icon. */
  isRaised?: boolean;
  isDirectional?: boolean;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, color = 'accentStrong', isRaised = false, isDirectional } = props;
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      label={label}
      onPress={onPress}
      style={[styles.button, isRaised && styles.raised]}
      pressedStyle={styles.pressed}
    >
      <Icon
        icon={icon}
        color={color}
        size={isRaised ? 'iconLarge' : 'icon'}
        isDirectional={isDirectional}
      />
    </Touchable>
  );
}

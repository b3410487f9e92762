import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/theme';
import { useStyles } from './Screen.styles';

/** `inert` keeps keyboard focus out in the popover; phones ignore it. */
const BLOCKED_CONTENT_PROPS = { 'aria-hidden': true, inert: true };

interface ScreenProps {
  /** A `Dialog` to show. While there is one, the content is hidden from screen readers. */
  dialog?: ReactNode;
  children: ReactNode;
}

/** The root of every screen. Its `direction` mirrors the layout without a restart. */
export function Screen({ dialog, children }: ScreenProps) {
  const styles = useStyles();
  const { direction } = useTheme();
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { direction }]}>
      <View
        {...(dialog ? BLOCKED_CONTENT_PROPS : null)}
        collapsable={false}
        style={[styles.content, { marginHorizontal: Math.max(left, right) }]}
      >
        {children}
      </View>
      {dialog}
    </View>
  );
}

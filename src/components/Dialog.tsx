import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useKeyCommands } from '../hooks/useKeyCommands';
import { DURATIONS_MS } from '../theme/effects';
import { Button } from './Button';
import type { ButtonProps } from './Button';
import { useStyles } from './Dialog.styles';
import { Icon } from './Icon';
import { Text } from './Text';

/** In the popover, `entering` hides a view for its first frame, so its button cannot be focused. */
const FADE_ANIMATION = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: DURATIONS_MS.short,
} as const;

interface DialogProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  isError?: boolean;
  /** The first one takes the keyboard focus. */
  buttons: ButtonProps[];
  /** Called for Escape and Android's Back. */
  onDismiss?: () => void;
  children?: ReactNode;
}

/**
 * Pass it to `Screen`. It is not a `Modal`, because iOS drops a modal that is presented while a
 * sheet is closing.
 */
export function Dialog(props: DialogProps) {
  const { icon, title, message, isError = false, buttons, onDismiss, children } = props;
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const firstButtonRef = useRef<View>(null);

  useAnnouncement(title);
  useKeyCommands((command) => {
    if (command === 'dismiss') onDismiss?.();
    return true;
  });
  useEffect(() => {
    Keyboard.dismiss();
    firstButtonRef.current?.focus();
  }, [title]);

  return (
    <Animated.View style={[styles.scrim, !isMotionReduced && FADE_ANIMATION]}>
      <ScrollView contentContainerStyle={styles.scrollContent} alwaysBounceVertical={false}>
        <View role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
          <View style={[styles.iconCircle, isError && styles.errorIconCircle]}>
            <Icon icon={icon} color={isError ? 'danger' : 'onTint'} size="iconLarge" />
          </View>
          <Text role="heading" variant="section" style={styles.text}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="body" color="textMuted" style={styles.text}>
              {message}
            </Text>
          )}
          {children}
          <View style={styles.buttons}>
            {buttons.map((button, index) => (
              <Button key={button.label} ref={index === 0 ? firstButtonRef : null} {...button} />
            ))}
          </View>
        </View>
      </ScrollView>
    </Animated.View>
  );
}

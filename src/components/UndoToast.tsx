import { useTranslation } from 'react-i18next';
import Animated, { FadeInDown, useReducedMotion } from 'react-native-reanimated';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { UNDO_TIMEOUT_MS } from '../redux/slices/undoSlice';
import type { UndoKind } from '../redux/slices/undoSlice';
import { DURATIONS_MS } from '../theme/effects';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useStyles } from './UndoToast.styles';

const ENTERING_ANIMATION = FadeInDown.duration(DURATIONS_MS.medium);
const COUNTDOWN_ANIMATION = {
  animationName: { from: { width: '100%' }, to: { width: '0%' } },
  animationDuration: UNDO_TIMEOUT_MS,
  animationTimingFunction: 'linear',
} as const;

interface UndoToastProps {
  kind: UndoKind;
  count: number;
  onUndo: () => void;
}

export function UndoToast({ kind, count, onUndo }: UndoToastProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const message = count === 1 ? t(`undo.${kind}Single`) : t(`undo.${kind}`, { count });
  useAnnouncement(message);
  return (
    <Animated.View role="status" entering={ENTERING_ANIMATION} style={styles.toast}>
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      <Touchable role="button" label={t('undo.action')} onPress={onUndo} style={styles.button}>
        <Text variant="button" style={styles.buttonLabel}>
          {t('undo.action')}
        </Text>
      </Touchable>
      {!isMotionReduced && (
        <Animated.View key={count} style={[styles.countdown, COUNTDOWN_ANIMATION]} />
      )}
    </Animated.View>
  );
}

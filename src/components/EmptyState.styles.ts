import { createStylesHook } from '../theme/createStylesHook';
import { SHADOWS } from '../theme/effects';

export const useStyles = createStylesHook(({ colors, radii, sizes, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.xxl,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.illustration,
    height: sizes.illustration,
    borderRadius: radii.full,
    backgroundColor: colors.accentTint,
  },
  errorCircle: { backgroundColor: colors.dangerTint },
  tile: {
    padding: spacing.screen,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
    transform: [{ rotate: '-7deg' }],
  },
  labels: { gap: spacing.md, width: '100%', maxWidth: sizes.message },
  text: { textAlign: 'center' },
}));

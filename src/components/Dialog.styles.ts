import { createStylesHook } from '../theme/createStylesHook';
import { SHADOWS } from '../theme/effects';

export const useStyles = createStylesHook(({ colors, radii, sizes, spacing }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.screen,
    paddingVertical: 2 * spacing.xxxl,
  },
  dialog: {
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.dialog,
    padding: spacing.xxl,
    paddingBottom: spacing.screen,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  iconCircle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.dialogIcon,
    height: sizes.dialogIcon,
    marginBottom: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.accentTint,
  },
  errorIconCircle: { backgroundColor: colors.dangerTint },
  text: { textAlign: 'center' },
  buttons: { gap: spacing.xs, marginTop: spacing.lg },
}));

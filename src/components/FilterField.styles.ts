import { createStylesHook } from '../theme/createStylesHook';
import { SHADOWS } from '../theme/effects';

export const useStyles = createStylesHook(({ colors, radii, sizes, spacing }) => ({
  container: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.screen,
    marginBottom: spacing.md,
    paddingStart: spacing.xl,
    paddingEnd: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.field, paddingHorizontal: spacing.lg },
}));

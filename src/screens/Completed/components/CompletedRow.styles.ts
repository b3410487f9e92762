import { createStylesHook } from '../../../theme/createStylesHook';
import { SHADOWS } from '../../../theme/effects';

export const useStyles = createStylesHook(({ colors, radii, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.row,
    marginHorizontal: spacing.screen,
    marginBottom: spacing.sm,
    paddingStart: spacing.xl,
    paddingEnd: spacing.xs,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  labels: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.md + spacing.xxs },
}));

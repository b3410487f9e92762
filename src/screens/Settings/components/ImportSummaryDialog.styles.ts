import { createStylesHook } from '../../../theme/createStylesHook';

export const useStyles = createStylesHook(({ colors, radii, spacing }) => ({
  invalidRecords: {
    gap: spacing.xs,
    marginTop: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.chip,
    backgroundColor: colors.background,
  },
}));

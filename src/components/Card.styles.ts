import { createStylesHook } from '../theme/createStylesHook';
import { SHADOWS } from '../theme/effects';

export const useStyles = createStylesHook(({ colors, radii, spacing, strokes }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  divider: {
    height: strokes.hairline,
    marginHorizontal: spacing.xl,
    backgroundColor: colors.border,
  },
}));

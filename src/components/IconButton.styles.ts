import { createStylesHook } from '../theme/createStylesHook';
import { SHADOWS } from '../theme/effects';

export const useStyles = createStylesHook(({ colors, sizes, radii }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.target,
    height: sizes.target,
    borderRadius: radii.full,
  },
  raised: { backgroundColor: colors.surface, boxShadow: SHADOWS.card },
  pressed: { backgroundColor: colors.surfacePressed },
}));

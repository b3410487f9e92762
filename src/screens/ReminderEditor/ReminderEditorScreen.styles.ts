import { createStylesHook } from '../../theme/createStylesHook';
import { OPACITY } from '../../theme/effects';

export const useStyles = createStylesHook(({ colors, radii, sizes, spacing, strokes }) => ({
  grabber: {
    alignSelf: 'center',
    width: sizes.grabber,
    height: strokes.progress,
    marginTop: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.checkboxBorder,
    opacity: OPACITY.disabled,
  },
}));

import { createStylesHook } from '../theme/createStylesHook';
import { SHADOWS } from '../theme/effects';

export const useStyles = createStylesHook(({ inverseColors, radii, sizes, spacing, strokes }) => ({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    marginHorizontal: spacing.screen,
    borderRadius: radii.toast,
    backgroundColor: inverseColors.surface,
    boxShadow: SHADOWS.floating,
  },
  message: {
    flexGrow: 1,
    flexBasis: '50%',
    paddingStart: spacing.screen,
    paddingVertical: spacing.lg,
    color: inverseColors.text,
  },
  button: { justifyContent: 'center', minHeight: sizes.field, paddingHorizontal: spacing.screen },
  buttonLabel: { color: inverseColors.accentStrong },
  countdown: {
    position: 'absolute',
    start: 0,
    bottom: 0,
    height: strokes.progress,
    backgroundColor: inverseColors.accent,
  },
}));

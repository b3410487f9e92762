import { createStylesHook } from '../../../theme/createStylesHook';

export const useStyles = createStylesHook(({ colors, radii, spacing, strokes }) => ({
  banner: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '90%',
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.toast,
    borderWidth: strokes.hairline,
    borderColor: colors.border,
  },
  text: { flexShrink: 1 },
}));

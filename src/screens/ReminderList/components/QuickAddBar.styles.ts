import { createStylesHook } from '../../../theme/createStylesHook';
import { SHADOWS } from '../../../theme/effects';

export const useStyles = createStylesHook(({ colors, radii, sizes, spacing, strokes }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.xl,
    marginBottom: spacing.lg,
    padding: spacing.sm,
    borderRadius: radii.full,
    borderWidth: strokes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.quickAddButton, paddingHorizontal: spacing.xl },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.quickAddButton,
    height: sizes.quickAddButton,
    borderRadius: radii.full,
    backgroundColor: colors.accentStrong,
  },
}));

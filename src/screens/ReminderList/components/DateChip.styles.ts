import { createStylesHook } from '../../../theme/createStylesHook';

export const useStyles = createStylesHook(({ colors, radii, sizes, spacing }) => ({
  target: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-end',
    maxWidth: '88%',
    minHeight: sizes.target,
    marginStart: spacing.screen,
    borderRadius: radii.row,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.accentTint,
  },
  text: { flexShrink: 1 },
}));

import { createStylesHook } from '../../theme/createStylesHook';

export const useStyles = createStylesHook(({ colors, radii, sizes, spacing }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.field,
    paddingHorizontal: spacing.screen,
    borderRadius: radii.card,
  },
  pressedOption: { backgroundColor: colors.surfacePressed },
}));

import { createStylesHook } from '../../theme/createStylesHook';

export const useStyles = createStylesHook(({ colors, sizes, spacing }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.field,
    paddingHorizontal: spacing.screen,
  },
  pressedOption: { backgroundColor: colors.surfacePressed },
}));

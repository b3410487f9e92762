import { createStylesHook } from '../theme/createStylesHook';

export const useStyles = createStylesHook(({ colors, radii, spacing }) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
    marginHorizontal: spacing.screen,
    marginBottom: spacing.sm,
    paddingStart: spacing.xl,
    paddingEnd: spacing.lg,
    borderRadius: radii.toast,
    backgroundColor: colors.dangerTint,
  },
  message: { flexGrow: 1, flexBasis: '45%', paddingVertical: spacing.lg },
}));

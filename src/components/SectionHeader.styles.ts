import { createStylesHook } from '../theme/createStylesHook';

export const useStyles = createStylesHook(({ sizes, spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: sizes.target,
    marginTop: spacing.sm,
    marginHorizontal: spacing.screen,
  },
  labels: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'baseline',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  title: { flexShrink: 1 },
}));

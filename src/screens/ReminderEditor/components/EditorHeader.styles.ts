import { createStylesHook } from '../../../theme/createStylesHook';

export const useStyles = createStylesHook(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  title: { flex: 1, textAlign: 'center' },
}));

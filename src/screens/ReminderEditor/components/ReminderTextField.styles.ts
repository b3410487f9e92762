import { createStylesHook } from '../../../theme/createStylesHook';

export const useStyles = createStylesHook(({ sizes, spacing }) => ({
  input: {
    minHeight: sizes.textArea,
    maxHeight: 2 * sizes.textArea,
    padding: spacing.xl,
    // iOS ignores the top of `padding` on a multiline field.
    paddingTop: spacing.xl,
    verticalAlign: 'top',
  },
  counterRow: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  error: { flex: 1 },
}));

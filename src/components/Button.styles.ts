import { createStylesHook } from '../theme/createStylesHook';

export const useStyles = createStylesHook(({ sizes, spacing, radii }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minWidth: sizes.target,
    minHeight: sizes.target,
    maxWidth: '100%',
    padding: spacing.xs,
    borderRadius: radii.card,
  },
  filled: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  label: { flexShrink: 1, textAlign: 'center' },
}));

import { createStylesHook } from '../../../theme/createStylesHook';

export const useStyles = createStylesHook(({ radii, spacing }) => ({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    pointerEvents: 'none',
  },
  hidden: { opacity: 0 },
}));

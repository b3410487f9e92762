import { createStylesHook } from '../../../theme/createStylesHook';

export const useStyles = createStylesHook(({ spacing }) => ({
  fill: { flex: 1 },
  footer: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    gap: spacing.md,
    paddingTop: spacing.xxl,
    pointerEvents: 'box-none',
  },
}));

import { createStylesHook } from '../../../theme/createStylesHook';

export const useStyles = createStylesHook(({ colors, spacing }) => ({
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
  topFade: { position: 'absolute', start: 0, end: 0, top: 0, pointerEvents: 'none' },
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  backdropFill: { flex: 1, backgroundColor: colors.background },
}));

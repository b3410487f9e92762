import { createStylesHook } from '../../theme/createStylesHook';

export const useStyles = createStylesHook(({ spacing }) => ({
  toasts: { position: 'absolute', start: 0, end: 0, bottom: spacing.lg, gap: spacing.md },
}));

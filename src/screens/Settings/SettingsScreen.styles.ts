import { createStylesHook } from '../../theme/createStylesHook';

export const useStyles = createStylesHook(({ spacing }) => ({
  footer: { gap: spacing.xs },
  footerText: { textAlign: 'center' },
}));

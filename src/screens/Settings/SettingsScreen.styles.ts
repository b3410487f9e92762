import { createStylesHook } from '../../theme/createStylesHook';

export const useStyles = createStylesHook(({ spacing }) => ({
  sections: { gap: spacing.screen, padding: spacing.screen, paddingTop: spacing.sm },
  footer: { gap: spacing.xs },
  footerText: { textAlign: 'center' },
}));

import { createStylesHook } from '../theme/createStylesHook';

export const useStyles = createStylesHook(({ colors, spacing, strokes }) => ({
  scrollView: { borderTopWidth: strokes.hairline, borderColor: 'transparent' },
  scrolled: { borderColor: colors.border },
  content: { gap: spacing.screen, padding: spacing.screen, paddingTop: spacing.sm },
}));

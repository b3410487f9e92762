import { createStylesHook } from '../../../theme/createStylesHook';

export const useStyles = createStylesHook(({ sizes, spacing }) => ({
  form: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.readableWidth },
  cards: { gap: spacing.lg, padding: spacing.xl, paddingTop: spacing.xxs },
}));

import { createStylesHook } from '../../../theme/createStylesHook';

export const useStyles = createStylesHook(({ spacing }) => ({
  resume: { gap: spacing.lg, padding: spacing.xl, paddingTop: 0 },
}));

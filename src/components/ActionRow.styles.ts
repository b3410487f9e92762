import { createStylesHook } from '../theme/createStylesHook';

export const useStyles = createStylesHook(({ colors, spacing }) => ({
  pressed: { backgroundColor: colors.surfacePressed },
  accessory: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  value: { flexShrink: 1 },
}));

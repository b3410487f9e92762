import { createStylesHook } from '../theme/createStylesHook';

export const useStyles = createStylesHook(({ colors, radii, spacing }) => ({
  // Shapes the focus ring and the pressed state like the card that clips them.
  row: { borderRadius: radii.card },
  pressed: { backgroundColor: colors.surfacePressed },
  accessory: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  value: { flexShrink: 1 },
}));

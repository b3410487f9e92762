import { createStylesHook } from '../../../theme/createStylesHook';

export const useStyles = createStylesHook(({ colors, radii, spacing }) => ({
  track: { marginTop: spacing.lg, borderRadius: radii.full, backgroundColor: colors.border },
  fill: { height: spacing.md, borderRadius: radii.full, backgroundColor: colors.accentStrong },
}));

import { createStylesHook } from '../../../theme/createStylesHook';

export const useStyles = createStylesHook(({ colors, radii, sizes, spacing, strokes }) => ({
  // The targets are wider than their swatches; the margin aligns the swatches with the row.
  group: { flexDirection: 'row', marginHorizontal: -spacing.md },
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.target,
    height: sizes.target,
    borderRadius: radii.full,
  },
  ring: {
    padding: spacing.xxs,
    borderRadius: radii.full,
    borderWidth: strokes.outline,
    borderColor: colors.surface,
  },
  selectedRing: { borderColor: colors.accentStrong },
  swatch: { width: sizes.swatch, height: sizes.swatch, borderRadius: radii.full },
}));

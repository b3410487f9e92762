import { createStylesHook } from '../../../theme/createStylesHook';

export const useStyles = createStylesHook(({ colors, radii, sizes, spacing, strokes }) => ({
  target: {
    justifyContent: 'center',
    paddingStart: spacing.lg + spacing.xxs,
    paddingEnd: spacing.lg,
    borderRadius: radii.row,
  },
  box: { width: sizes.checkbox, height: sizes.checkbox },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.full,
    borderWidth: strokes.outline,
    borderColor: colors.checkboxBorder,
  },
  overdueRing: { borderColor: colors.danger },
  checkedRing: { borderColor: colors.accentStrong },
  fill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentStrong,
  },
}));

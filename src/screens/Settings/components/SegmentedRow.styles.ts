import { createStylesHook } from '../../../theme/createStylesHook';

export const useStyles = createStylesHook(({ colors, radii, sizes, spacing }) => ({
  group: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', paddingHorizontal: spacing.xxs },
  track: {
    position: 'absolute',
    inset: 0,
    marginVertical: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: colors.background,
  },
  target: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    paddingVertical: spacing.sm,
    borderRadius: radii.chip,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radii.badge,
  },
  selectedSegment: { backgroundColor: colors.accentStrong },
}));

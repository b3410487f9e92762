import { createStylesHook } from '../theme/createStylesHook';

export const useStyles = createStylesHook(({ colors, radii, sizes, spacing, strokes }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
  },
  half: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, maxWidth: '100%' },
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: sizes.target,
    maxWidth: '100%',
    minHeight: sizes.target,
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
    borderWidth: strokes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.accentStrong, backgroundColor: colors.accentStrong },
  text: { textAlign: 'center' },
}));

import { createStylesHook } from '../theme/createStylesHook';

export const useStyles = createStylesHook(({ colors, radii, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.settingsRow,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  iconTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.badge,
    backgroundColor: colors.accentTint,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  labels: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  labelsWithDetail: { flexBasis: '60%' },
}));

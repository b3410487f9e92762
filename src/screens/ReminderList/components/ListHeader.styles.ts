import { createStylesHook } from '../../../theme/createStylesHook';

export const useStyles = createStylesHook(({ colors, radii, sizes, spacing }) => {
  const filterOverlap = sizes.field / 2;
  return {
    header: {
      marginBottom: -filterOverlap,
      paddingBottom: filterOverlap,
      borderBottomLeftRadius: radii.header,
      borderBottomRightRadius: radii.header,
      backgroundColor: colors.accentTint,
    },
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.screen,
      paddingTop: spacing.lg,
      paddingBottom: spacing.xl,
    },
    labels: { flex: 1 },
  };
});

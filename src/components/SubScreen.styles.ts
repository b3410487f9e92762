import { createStylesHook } from '../theme/createStylesHook';

export const useStyles = createStylesHook(({ colors, radii, sizes, spacing }) => ({
  circle: {
    position: 'absolute',
    top: -sizes.illustration + spacing.xl,
    end: -sizes.illustration / 2,
    width: 2 * sizes.illustration,
    height: 2 * sizes.illustration,
    borderRadius: radii.full,
    backgroundColor: colors.accentTint,
  },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.readableWidth },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.lg,
  },
  title: { flex: 1 },
}));

import { createStylesHook } from '../../../theme/createStylesHook';
import { SHADOWS } from '../../../theme/effects';

export const useStyles = createStylesHook(({ colors, radii, sizes, spacing, strokes }) => ({
  row: { flexDirection: 'row', minHeight: sizes.row },
  card: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  hoveredCard: { borderWidth: strokes.hairline, borderColor: colors.border },
  highlightedCard: { borderWidth: strokes.outline, borderColor: colors.accent },
  pressedCard: { backgroundColor: colors.surfacePressed },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingVertical: spacing.md + spacing.xxs,
    paddingEnd: spacing.lg + spacing.xxs,
    pointerEvents: 'box-none',
  },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: '55%', pointerEvents: 'box-none' },
  // They cover the end of the row, so that its text does not wrap again under the pointer.
  hoverActions: {
    position: 'absolute',
    end: spacing.xs,
    top: '50%',
    marginTop: -sizes.target / 2,
    flexDirection: 'row',
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
}));

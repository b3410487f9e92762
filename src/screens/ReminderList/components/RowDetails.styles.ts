import { createStylesHook } from '../../../theme/createStylesHook';

export const useStyles = createStylesHook(({ spacing }) => ({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginTop: spacing.xxs,
    pointerEvents: 'none',
  },
  detail: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
}));

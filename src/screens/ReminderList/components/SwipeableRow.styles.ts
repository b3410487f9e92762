import { createStylesHook } from '../../../theme/createStylesHook';

export const useStyles = createStylesHook(({ sizes, spacing }) => ({
  container: { overflow: 'visible', marginHorizontal: spacing.screen, marginBottom: spacing.sm },
  startSide: { width: sizes.swipeAction + spacing.md, paddingEnd: spacing.md },
  endSide: { width: sizes.swipeAction + spacing.md, paddingStart: spacing.md },
}));

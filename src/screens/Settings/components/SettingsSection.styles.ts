import { createStylesHook } from '../../../theme/createStylesHook';

export const useStyles = createStylesHook(({ spacing }) => ({
  title: { alignSelf: 'flex-start', marginHorizontal: spacing.sm, marginBottom: spacing.md },
}));

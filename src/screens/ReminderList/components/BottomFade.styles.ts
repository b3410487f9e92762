import { createStylesHook } from '../../../theme/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  solid: { flex: 1, backgroundColor: colors.background },
}));

import { createStylesHook } from '../../../theme/createStylesHook';

export const useStyles = createStylesHook(({ radii, spacing }) => ({
  container: { flex: 1 },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.row,
  },
}));

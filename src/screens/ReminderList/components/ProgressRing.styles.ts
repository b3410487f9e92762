import { createStylesHook } from '../../../theme/createStylesHook';

export const useStyles = createStylesHook(({ sizes }) => ({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.target,
    height: sizes.target,
  },
  circles: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
}));

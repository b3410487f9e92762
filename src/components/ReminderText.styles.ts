import { createStylesHook } from '../theme/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  text: { alignSelf: 'flex-start', maxWidth: '100%' },
  struckThrough: { textDecorationLine: 'line-through' },
  link: { color: colors.accentStrong, textDecorationLine: 'underline' },
}));

import { createStylesHook } from '../../theme/createStylesHook';

export const useStyles = createStylesHook(({ colors, sizes, strokes }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  singlePane: { flex: 1 },
  sidePane: {
    width: '46%',
    maxWidth: sizes.listPane,
    borderEndWidth: strokes.hairline,
    borderColor: colors.border,
  },
}));

import { createStylesHook } from '../theme/createStylesHook';
import { SHADOWS } from '../theme/effects';

export const useStyles = createStylesHook(({ colors, direction, radii, sizes, spacing }) => {
  const thumbTravel = spacing.screen;
  return {
    target: { justifyContent: 'center', minHeight: sizes.target, borderRadius: radii.full },
    track: {
      flexDirection: 'row',
      width: sizes.checkbox + thumbTravel + 2 * spacing.xxs,
      padding: spacing.xxs,
      borderRadius: radii.full,
      backgroundColor: colors.checkboxBorder,
    },
    trackOn: { backgroundColor: colors.accent },
    thumbOff: { transform: [{ translateX: 0 }] },
    thumbOn: { transform: [{ translateX: direction === 'rtl' ? -thumbTravel : thumbTravel }] },
    thumb: {
      width: sizes.checkbox,
      height: sizes.checkbox,
      borderRadius: radii.full,
      backgroundColor: colors.switchThumb,
      boxShadow: SHADOWS.card,
    },
  };
});

import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import type { ColorName } from '../theme/colors';
import { MAX_FIXED_FONT_SCALE } from '../theme/typography';
import { Text } from './Text';

interface TitleProps {
  color?: ColorName;
  children: string;
}

/** A screen's title, on one line. */
export function Title({ color, children }: TitleProps) {
  const isNarrow = useIsNarrowLayout();
  return (
    <Text
      role="heading"
      variant={isNarrow ? 'narrowTitle' : 'title'}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
    >
      {children}
    </Text>
  );
}

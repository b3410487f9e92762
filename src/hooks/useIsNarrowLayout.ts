import { useWindowDimensions } from 'react-native';
import { useTheme } from '../theme/theme';

export function useIsNarrowLayout(): boolean {
  const { sizes } = useTheme();
  return useWindowDimensions().width < sizes.narrowWindow;
}

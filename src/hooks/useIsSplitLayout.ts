import { useWindowDimensions } from 'react-native';
import { SPLIT_LAYOUT_MIN_WIDTH } from '../theme/metrics';

/** True when the window is wide enough for the list and the Editor side by side. */
export function useIsSplitLayout(): boolean {
  return useWindowDimensions().width >= SPLIT_LAYOUT_MIN_WIDTH;
}

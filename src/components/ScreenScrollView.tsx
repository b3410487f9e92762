import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from './ScreenScrollView.styles';

const SCROLL_EVENT_INTERVAL_MS = 50;

/** The scrolling content of a screen. A divider appears where it passes under the header. */
export function ScreenScrollView({ children, contentContainerStyle, ...props }: ScrollViewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <ScrollView
      {...props}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      style={[styles.scrollView, isScrolled && styles.scrolled]}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    >
      <View style={[styles.content, contentContainerStyle]}>{children}</View>
    </ScrollView>
  );
}

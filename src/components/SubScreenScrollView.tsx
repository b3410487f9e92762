import { useState } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from './SubScreenScrollView.styles';

const SCROLL_EVENT_INTERVAL_MS = 50;

/** The scrolling content of a `SubScreen`. A divider appears where it passes under the header. */
export function SubScreenScrollView({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <ScrollView
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      style={[styles.scrollView, isScrolled && styles.scrolled]}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    >
      <View style={styles.content}>{children}</View>
    </ScrollView>
  );
}

import { useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Fade } from '../../../components/Fade';
import { StorageNotices } from '../../../components/StorageNotices';
import { UndoToasts } from '../../../components/UndoToasts';
import { useTheme } from '../../../theme/theme';
import { useListKeyCommands } from '../useListKeyCommands';
import { DeviceOnlyBanner } from './DeviceOnlyBanner';
import { ListFilter } from './ListFilter';
import { ListHeader } from './ListHeader';
import { useStyles } from './ListPane.styles';
import { QuickAddBar } from './QuickAddBar';
import { ReminderList } from './ReminderList';

export function ListPane() {
  const styles = useStyles();
  const { sizes, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isShort, setIsShort] = useState(false);
  useListKeyCommands();

  return (
    // The keyboard covers the home indicator, so the offset takes its inset back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <View
        onLayout={({ nativeEvent }) => setIsShort(nativeEvent.layout.height < sizes.shortPane)}
        style={styles.fill}
      >
        {isShort ? <View style={{ height: insets.top + spacing.md }} /> : <ListHeader />}
        <ListFilter />
        <DeviceOnlyBanner />
        <StorageNotices />
        <View style={styles.fill}>
          <ReminderList bottomInset={footerHeight} />
          <View aria-hidden style={styles.topFade}>
            <Fade opaqueEdge="top" height={spacing.lg} />
          </View>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom }]}
          >
            <View aria-hidden style={styles.backdrop}>
              <Fade opaqueEdge="bottom" height={spacing.xxxl} />
              <View style={styles.backdropFill} />
            </View>
            <UndoToasts />
            <QuickAddBar />
          </View>
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

import { useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StorageNotices } from '../../../components/StorageNotices';
import { UndoToasts } from '../../../components/UndoToasts';
import { useListKeyCommands } from '../useListKeyCommands';
import { BottomFade } from './BottomFade';
import { DeviceOnlyBanner } from './DeviceOnlyBanner';
import { ListFilter } from './ListFilter';
import { ListHeader } from './ListHeader';
import { useStyles } from './ListPane.styles';
import { QuickAddBar } from './QuickAddBar';
import { ReminderList } from './ReminderList';

export function ListPane() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  useListKeyCommands();

  return (
    // The keyboard covers the home indicator, so the offset takes its inset back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <ListHeader />
      <ListFilter />
      <DeviceOnlyBanner />
      <StorageNotices />
      <View style={styles.fill}>
        <ReminderList bottomInset={footerHeight} />
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: insets.bottom }]}
        >
          <BottomFade />
          <UndoToasts />
          <QuickAddBar />
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

import BellCheck from 'lucide-react-native/icons/bell-check';
import { StyleSheet, View } from 'react-native';
import { LAUNCH_SCREEN } from '../../theme/launchScreen';

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: LAUNCH_SCREEN.backgroundColor,
  },
});

/** Continues the native launch screen until the stored theme is known. */
export function LoadingScreen() {
  return (
    <View aria-busy style={styles.screen}>
      <BellCheck size={LAUNCH_SCREEN.iconSize} color={LAUNCH_SCREEN.iconColor} />
    </View>
  );
}

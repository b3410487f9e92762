import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppearanceProvider } from './components/AppearanceProvider';
import { PlatformContext } from './hooks/usePlatform';
import { AppNavigator } from './navigation/AppNavigator';
import type { PlatformServices } from './platform/PlatformServices';
import type { AppStore } from './redux/createAppStore';
import { ErrorBoundary } from './screens/Launch/ErrorBoundary';
import { LaunchGate } from './screens/Launch/LaunchGate';

export interface AppProps {
  store: AppStore;
  services: PlatformServices;
}

export function App({ store, services }: AppProps) {
  return (
    <Provider store={store}>
      <PlatformContext value={services}>
        <AppearanceProvider>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ErrorBoundary>
                <LaunchGate>
                  <AppNavigator />
                </LaunchGate>
              </ErrorBoundary>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </AppearanceProvider>
      </PlatformContext>
    </Provider>
  );
}

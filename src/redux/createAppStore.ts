import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { Store } from '@reduxjs/toolkit';
import type { PlatformServices } from '../platform/PlatformServices';
import { createAppServices } from './createAppServices';
import { startLinkListeners } from './listeners/linkListeners';
import { startNotificationListeners } from './listeners/notificationListeners';
import { startSyncListeners } from './listeners/syncListeners';
import { startSystemListeners } from './listeners/systemListeners';
import { startUndoListeners } from './listeners/undoListeners';
import { rootReducer } from './rootReducer';
import type { RootState } from './rootReducer';
import type { AppDispatch, ListenerContext } from './storeTypes';
import { ensureStorageLoaded } from './thunks/storageThunks';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Creates the store and starts the services. It runs without a React tree, as in the background. */
export function createAppStore(platform: PlatformServices): AppStore {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>({
    onError: (error) => platform.logger.warn('A store listener failed.', error),
  });
  const services = createAppServices(platform, {
    getState: () => store.getState(),
    dispatch: (action) => store.dispatch(action),
  });
  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks visit every reminder on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });

  const context: ListenerContext = {
    startListening,
    dispatch: store.dispatch,
    getState: () => store.getState(),
    services,
  };
  startSystemListeners(context);
  startUndoListeners(context);
  startLinkListeners(context);
  startNotificationListeners(context);
  startSyncListeners(context);

  void store.dispatch(ensureStorageLoaded());
  return store;
}

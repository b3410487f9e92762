import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/native/createNativeServices';
import { createAppStore } from './src/redux/createAppStore';
import { reconcileNotifications } from './src/redux/thunks/notificationThunks';

// Created outside React: a background launch, such as Done on a notification, mounts no component.
const services = createNativeServices();
const store = createAppStore(services);

function Root() {
  return createElement(App, { store, services });
}

AppRegistry.registerComponent(appName, () => Root);

// Android's TimeZoneChangeReceiver.kt starts this task, also when the app is not running.
AppRegistry.registerHeadlessTask(
  'ReconcileNotifications',
  () => () => store.dispatch(reconcileNotifications()),
);

import { AppState } from 'react-native';
import type { AppLifecycle } from '../platform/AppLifecycle';
import { HandlerList } from '../services/HandlerList';

export function createLifecycle(): AppLifecycle {
  const handlers = new HandlerList<[boolean]>();
  let isActive = AppState.currentState === 'active';

  AppState.addEventListener('change', (state) => {
    // iOS is `inactive` under Control Center, a system prompt and the app switcher.
    if (state === 'inactive') return;
    const wasActive = isActive;
    isActive = state === 'active';
    if (isActive !== wasActive) handlers.callAll(isActive);
  });

  return { isActive: () => isActive, onChange: handlers.add };
}

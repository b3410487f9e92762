import { shallowEqual } from 'react-redux';
import { getI18n } from '../../src/i18n/getI18n';
import type { Logger } from '../../src/platform/Logger';
import type { AppStore } from '../../src/redux/createAppStore';
import type { RootState } from '../../src/redux/rootReducer';
import { selectDueCount } from '../../src/redux/selectors/listSelectors';
import { selectLanguage } from '../../src/redux/selectors/settingsSelectors';
import type { HostBridge } from '../bridge/HostBridge';
import type { StatusItemState } from '../bridge/protocol';

function selectStatusItem(state: RootState): StatusItemState {
  const { t } = getI18n(selectLanguage(state));
  return { dueCount: selectDueCount(state), openLabel: t('menu.open'), quitLabel: t('menu.quit') };
}

/** Keeps what the host draws (the icon, its menu and the dialogs) in step with `store`. */
export function startHostUpdates(store: AppStore, bridge: HostBridge, logger: Logger) {
  function sendOnChange<Value>(
    selectValue: (state: RootState) => Value,
    sendValue: (value: Value) => Promise<void>,
  ) {
    let sentValue: Value | undefined;
    const handleStateChange = () => {
      const value = selectValue(store.getState());
      if (shallowEqual(value, sentValue)) return;
      sentValue = value;
      sendValue(value).catch((error: unknown) => logger.warn('Updating the host failed.', error));
    };
    store.subscribe(handleStateChange);
    handleStateChange();
  }

  sendOnChange(selectStatusItem, (statusItem) => bridge.sendRequest('setStatusItem', statusItem));
  sendOnChange(
    (state) => state.settings.theme,
    (colorScheme) => bridge.sendRequest('setColorScheme', { colorScheme }),
  );
}

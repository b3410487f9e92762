import { useLayoutEffect, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { App } from '../../src/App';
import type { AppProps } from '../../src/App';
import { getLanguageDirection } from '../../src/domain/language';
import type { RootState } from '../../src/redux/rootReducer';
import { selectLanguage } from '../../src/redux/selectors/settingsSelectors';
import { getColors } from '../../src/theme/colors';
import './page.css';

function useStoreValue<Value>(store: AppProps['store'], select: (state: RootState) => Value) {
  return useSyncExternalStore(
    (listener) => store.subscribe(listener),
    () => select(store.getState()),
  );
}

/** The app in a web view, where the layout direction comes from `dir` and not from `I18nManager`. */
export function WebApp(props: AppProps) {
  const language = useStoreValue(props.store, selectLanguage);
  const accentColor = useStoreValue(
    props.store,
    ({ settings }) => getColors(settings.theme, settings.accent).accent,
  );
  const webProps = { dir: getLanguageDirection(language), lang: language };

  useLayoutEffect(
    () => document.documentElement.style.setProperty('--accent', accentColor),
    [accentColor],
  );

  return (
    <View {...webProps} style={{ flex: 1 }}>
      <App {...props} />
    </View>
  );
}

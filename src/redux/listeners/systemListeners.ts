import { MINUTE_MS } from '../../domain/calendar';
import { matchLanguage } from '../../domain/language';
import type { RootState } from '../rootReducer';
import { selectLanguage } from '../selectors/settingsSelectors';
import { selectIsLoaded } from '../selectors/statusSelectors';
import { settingsChanged } from '../slices/settingsSlice';
import { systemLanguageChanged } from '../slices/systemSlice';
import type { ListenerContext } from '../storeTypes';
import { refreshClock } from '../thunks/clockThunks';

function startClock({ dispatch, services: { platform } }: ListenerContext) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const handleTick = () => {
    clearTimeout(timer);
    const { nowMs } = dispatch(refreshClock());
    if (!platform.lifecycle.isActive()) return;
    timer = setTimeout(handleTick, MINUTE_MS - (nowMs % MINUTE_MS));
  };
  platform.lifecycle.onChange(handleTick);
  handleTick();
}

function readSystemPreferences({ dispatch, services: { platform } }: ListenerContext) {
  const { systemPreferences, lifecycle } = platform;
  const refreshLanguage = () => {
    dispatch(systemLanguageChanged(matchLanguage(systemPreferences.getLanguageTags())));
  };
  lifecycle.onChange(refreshLanguage);
  refreshLanguage();

  // These are the first-run values: stored settings replace them when they load.
  const theme = systemPreferences.getColorScheme();
  dispatch(settingsChanged({ theme, clock: systemPreferences.getClockFormat() }));
}

function startAppearanceUpdates({ startListening, getState, services }: ListenerContext) {
  const { systemAppearance, lifecycle } = services.platform;
  const applyOnChange = <Value>(
    select: (state: RootState) => Value,
    apply: (value: Value) => void,
  ) =>
    startListening({
      predicate: (_action, state, previousState) =>
        selectIsLoaded(state) &&
        (!selectIsLoaded(previousState) || select(state) !== select(previousState)),
      effect: (_action, listener) => apply(select(listener.getState())),
    });

  applyOnChange(
    (state) => state.settings.theme,
    (theme) => systemAppearance.setColorScheme(theme),
  );
  applyOnChange(selectLanguage, (language) => systemAppearance.setLanguage(language));

  // iOS applies the scheme only to existing windows, and a background launch has none.
  lifecycle.onChange((isActive) => {
    const state = getState();
    if (isActive && selectIsLoaded(state)) systemAppearance.setColorScheme(state.settings.theme);
  });
}

/** Keeps the store in step with the device's clock and language, and the system with the theme. */
export function startSystemListeners(context: ListenerContext) {
  startClock(context);
  readSystemPreferences(context);
  startAppearanceUpdates(context);
}

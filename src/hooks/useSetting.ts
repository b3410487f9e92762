import type { Settings } from '../domain/settings';
import { updateSettings } from '../redux/thunks/settingsThunks';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** Returns one setting and a setter that applies and stores it. */
export function useSetting<Name extends keyof Settings>(name: Name) {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.settings[name]);
  const setValue = (newValue: Settings[Name]) => dispatch(updateSettings({ [name]: newValue }));
  return [value, setValue] as const;
}

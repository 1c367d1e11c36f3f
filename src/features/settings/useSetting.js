import { useAppStore } from '../../stores/AppContext';

/** Returns `[value, setValue]` for the setting called `name`. */
export function useSetting(name) {
  const value = useAppStore('settings', state => state.settings[name]);
  const updateSettings = useAppStore('settings', state => state.updateSettings);
  return [value, nextValue => updateSettings({ [name]: nextValue })];
}

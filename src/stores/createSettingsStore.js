import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import {
  DEFAULT_SHARED_SETTINGS,
  SettingSchema,
} from '../domain/library/settings';

export function createSettingsStore({ records }) {
  const sharedSettings = records.openCollection({
    name: 'settings',
    schema: SettingSchema,
  });
  // A document, because the switch must not travel by sync or export.
  const syncSwitch = records.openDocument({
    name: 'syncOn',
    schema: v.boolean(),
  });

  function readSettings() {
    const entries = Object.entries(DEFAULT_SHARED_SETTINGS).map(
      ([id, defaultValue]) => [
        id,
        sharedSettings.readRecord(id)?.value ?? defaultValue,
      ],
    );
    return {
      ...Object.fromEntries(entries),
      syncOn: syncSwitch.readValue() ?? false,
    };
  }

  function writeSetting(id, value) {
    if (id === 'syncOn') {
      syncSwitch.writeValue(value);
    } else {
      sharedSettings.saveRecord({ id, value });
    }
  }

  const store = createStore((set, get) => ({
    settings: readSettings(),

    updateSettings(fields) {
      const { settings } = get();
      Object.entries(fields)
        .filter(([id, value]) => value !== settings[id])
        .forEach(([id, value]) => writeSetting(id, value));
      set({ settings: { ...settings, ...fields } });
    },
  }));

  sharedSettings.subscribeToChanges(() =>
    store.setState({ settings: readSettings() }),
  );
  return store;
}

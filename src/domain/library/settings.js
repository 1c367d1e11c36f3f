import * as v from 'valibot';

export const LOCALES = ['system', 'en', 'es'];
export const APPEARANCES = ['system', 'light', 'dark'];

/** The settings that travel by sync and in a library file. */
export const DEFAULT_SHARED_SETTINGS = {
  locale: 'system',
  appearance: 'system',
  theme: 'indigo',
  businessName: '',
};

/**
 * Each setting is a record of its own, so that two devices can change
 * different settings without a conflict.
 */
export const SettingSchema = v.variant('id', [
  v.object({ id: v.literal('locale'), value: v.picklist(LOCALES) }),
  v.object({ id: v.literal('appearance'), value: v.picklist(APPEARANCES) }),
  v.object({ id: v.literal('theme'), value: v.string() }),
  v.object({ id: v.literal('businessName'), value: v.string() }),
]);

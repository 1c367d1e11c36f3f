import { createFakeBilling } from './billing';
import { createFakeCamera } from './camera';
import { createFakeClock } from './clock';
import { createDesktopFakes } from './desktop';
import { createDocumentsFakes } from './documents';
import { createFakeEndpoints } from './endpoints';
import { createFakeFiles } from './files';
import { createFakeStorage } from './storage';
import { createFakeSyncStore } from './syncStore';
import { createFakeTextReader } from './textReader';

function createFakeClipboard() {
  let content = '';
  return {
    async copyText(text) {
      content = text;
    },
    readText: async () => content,
  };
}

function createFakeLocale(language) {
  const [decimalSeparator, groupingSeparator] = language === 'es' ? ',.' : '.,';
  return {
    getLanguage: () => language,
    getCountry: () => (language === 'es' ? 'ES' : 'US'),
    getNumberSeparators: () => ({ decimalSeparator, groupingSeparator }),
  };
}

/** Returns a fake of every service, as on a fresh install. */
export function createFakeServices({ isPro, date, language = 'en' } = {}) {
  const files = createFakeFiles();
  return {
    appearance: { setAppearance: jest.fn() },
    billing: createFakeBilling({ isPro }),
    camera: createFakeCamera({ files }),
    clipboard: createFakeClipboard(),
    clock: createFakeClock(date),
    endpoints: createFakeEndpoints(),
    files,
    links: {
      openUrl: jest.fn(async () => {}),
      openSystemSettings: jest.fn(async () => {}),
      subscribeToUrls: jest.fn(() => () => {}),
    },
    locale: createFakeLocale(language),
    storage: createFakeStorage(),
    syncStore: createFakeSyncStore(),
    textReader: createFakeTextReader(),
    ...createDesktopFakes(),
    ...createDocumentsFakes({ files }),
  };
}

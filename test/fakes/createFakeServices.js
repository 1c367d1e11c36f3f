import { createBillingFake } from './billing';
import { createClockFake } from './clock';
import { createDesktopFakes } from './desktop';
import { createDocumentsFakes } from './documents';
import { createLibraryFakes } from './library';
import { createListsFakes } from './lists';
import { createRatesFakes } from './rates';
import { createStorageFake } from './storage';

function createClipboardFake() {
  let content = '';
  return {
    async copyText(text) {
      content = text;
    },
    readText: async () => content,
  };
}

function createLocaleFake(language) {
  const [decimalSeparator, groupingSeparator] = language === 'es' ? ',.' : '.,';
  return {
    getLanguage: () => language,
    getCountry: () => (language === 'es' ? 'ES' : 'US'),
    getNumberSeparators: () => ({ decimalSeparator, groupingSeparator }),
  };
}

/** Returns a fake of every service, as on a fresh install. */
export function createFakeServices({ isPro, date, language = 'en' } = {}) {
  const listsFakes = createListsFakes();
  return {
    appearance: { setAppearance: jest.fn() },
    billing: createBillingFake({ isPro }),
    clipboard: createClipboardFake(),
    clock: createClockFake(date),
    links: {
      openUrl: jest.fn(async () => {}),
      openSystemSettings: jest.fn(async () => {}),
      subscribeToUrls: jest.fn(() => () => {}),
    },
    locale: createLocaleFake(language),
    storage: createStorageFake(),
    ...createDesktopFakes(),
    ...createDocumentsFakes(listsFakes),
    ...createLibraryFakes(),
    ...listsFakes,
    ...createRatesFakes(),
  };
}

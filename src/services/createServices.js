import { createAppearance } from './appearance';
import { createClipboard } from './clipboard';
import { createClock } from './clock';
import { createDocumentsServices } from './documents';
import { createLibraryServices } from './library';
import { createLinks } from './links';
import { createListsServices } from './lists';
import { createLocale } from './locale';
import { createNativeServices } from './native';
import { createRatesServices } from './rates';
import { createStorage } from './storage';

/** Returns the real adapter of every device capability. */
export function createServices() {
  return {
    appearance: createAppearance(),
    clipboard: createClipboard(),
    clock: createClock(),
    links: createLinks(),
    locale: createLocale(),
    storage: createStorage(),
    ...createDocumentsServices(),
    ...createLibraryServices(),
    ...createListsServices(),
    ...createNativeServices(),
    ...createRatesServices(),
  };
}

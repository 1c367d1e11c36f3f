import { createLinks } from '../../src/services/links';
import { createBillingStandIn } from './billing';
import { createClockStandIn } from './clock';
import { ContextMenuView } from './ContextMenuView';
import { createDocumentsStandIns } from './documents';
import { createFileDropsStandIn } from './fileDrops';
import { createLibraryStandIns } from './library';
import { createListsStandIns } from './lists';
import { createLocaleStandIn } from './locale';
import { createMenusStandIn } from './menus';
import { createRatesStandIns } from './rates';
import { createStorageStandIn } from './storage';

/** Returns a browser stand-in for every service. */
export function createBrowserServices({
  controls,
  profile,
  date,
  ...hostOptions
}) {
  const storage = createStorageStandIn({ controls, profile });
  const context = { controls, storage, ...hostOptions };
  return {
    appearance: {
      setAppearance(appearance) {
        document.documentElement.style.colorScheme =
          appearance === 'system' ? 'light dark' : appearance;
      },
    },
    billing: createBillingStandIn(context),
    clipboard: {
      copyText: text => navigator.clipboard.writeText(text),
      readText: () => navigator.clipboard.readText(),
    },
    clock: createClockStandIn(date),
    ContextMenuView,
    fileDrops: createFileDropsStandIn(),
    links: {
      ...createLinks(),
      openSystemSettings: async () => console.info('Open system settings'),
    },
    locale: createLocaleStandIn(),
    menus: createMenusStandIn(),
    storage,
    widgets: {
      updateWidget: async payload => console.info('Widget payload', payload),
    },
    ...createDocumentsStandIns(context),
    ...createLibraryStandIns(context),
    ...createListsStandIns(context),
    ...createRatesStandIns(context),
  };
}

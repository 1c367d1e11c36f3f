import { createLinks } from '../../src/services/links';
import { createBillingStandIn } from './billing';
import { createCameraStandIn } from './camera';
import { createClockStandIn } from './clock';
import { ContextMenuView } from './ContextMenuView';
import { createEndpointsStandIn } from './endpoints';
import { createFileDropsStandIn } from './fileDrops';
import { createFilesStandIn } from './files';
import { createLocaleStandIn } from './locale';
import { createMenusStandIn } from './menus';
import { createPdfStandIn, createPrinterStandIn } from './pdf';
import { createShareStandIn } from './share';
import { createStorageStandIn } from './storage';
import { createSyncStoreStandIn } from './syncStore';
import { createTextReaderStandIn } from './textReader';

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
    camera: createCameraStandIn(),
    clipboard: {
      copyText: text => navigator.clipboard.writeText(text),
    },
    clock: createClockStandIn(date),
    ContextMenuView,
    endpoints: createEndpointsStandIn(context),
    fileDrops: createFileDropsStandIn(),
    files: createFilesStandIn(),
    links: {
      ...createLinks(),
      openSystemSettings: async () => console.info('Open system settings'),
    },
    locale: createLocaleStandIn(),
    menus: createMenusStandIn(),
    pdf: createPdfStandIn(controls),
    printer: createPrinterStandIn(),
    share: createShareStandIn(controls),
    storage,
    syncStore: createSyncStoreStandIn(context),
    textReader: createTextReaderStandIn(),
    widgets: {
      updateWidget: async payload => console.info('Widget payload', payload),
    },
  };
}

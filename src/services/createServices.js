import { endpoints } from '../config/endpoints';
import { createAppearance } from './appearance';
import { createCamera } from './camera';
import { createClipboard } from './clipboard';
import { createClock } from './clock';
import { createFiles } from './files';
import { createLinks } from './links';
import { createLocale } from './locale';
import { createBilling } from './native/billing';
import { ContextMenuView } from './native/ContextMenuView';
import { createFileDrops } from './native/fileDrops';
import { createMenus } from './native/menus';
import { createPrinter } from './native/printer';
import { createTextReader } from './native/textReader';
import { createWidgets } from './native/widgets';
import { createPdfService } from './pdf';
import { createShare } from './share';
import { createStorage } from './storage';
import { createSyncStore } from './sync/createSyncStore';

/** Returns the real adapter of every device capability. */
export function createServices() {
  const camera = createCamera();
  const files = createFiles({ camera });
  return {
    appearance: createAppearance(),
    billing: createBilling(),
    camera,
    clipboard: createClipboard(),
    clock: createClock(),
    ContextMenuView,
    endpoints,
    fileDrops: createFileDrops(),
    files,
    links: createLinks(),
    locale: createLocale(),
    menus: createMenus(),
    pdf: createPdfService(files),
    printer: createPrinter(),
    share: createShare(),
    storage: createStorage(),
    syncStore: createSyncStore(),
    textReader: createTextReader(),
    widgets: createWidgets(),
  };
}

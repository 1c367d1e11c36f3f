import { createBilling } from './billing';
import { ContextMenuView } from './ContextMenuView';
import { createFileDrops } from './fileDrops';
import { createMenus } from './menus';
import { createPrinter } from './printer';
import { createTextReader } from './textReader';
import { createWidgets } from './widgets';

export function createNativeServices() {
  return {
    billing: createBilling(),
    textReader: createTextReader(),
    printer: createPrinter(),
    widgets: createWidgets(),
    menus: createMenus(),
    fileDrops: createFileDrops(),
    ContextMenuView,
  };
}

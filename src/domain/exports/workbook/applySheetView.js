import { strFromU8, strToU8 } from 'fflate';
import { getColumnName } from './cells';

// The sheet view is within this many bytes of the start, which are ASCII.
const HEAD_LENGTH = 512;

function renderPane({ rowCount, columnCount }) {
  const firstScrollingCell = `${getColumnName(columnCount)}${rowCount + 1}`;
  return `<pane xSplit="${columnCount}" ySplit="${rowCount}" topLeftCell="${firstScrollingCell}" activePane="${columnCount > 0 ? 'bottomRight' : 'bottomLeft'}" state="frozen"/>`;
}

/**
 * Returns a worksheet's XML bytes without grid lines and with the optional
 * `frozen` rows and columns. SheetJS writes neither.
 */
export function applySheetView(sheetBytes, frozen) {
  const head = strToU8(
    strFromU8(sheetBytes.subarray(0, HEAD_LENGTH)).replace(
      '<sheetView workbookViewId="0"/>',
      `<sheetView showGridLines="0" workbookViewId="0">${frozen ? renderPane(frozen) : ''}</sheetView>`,
    ),
  );
  const rest = sheetBytes.subarray(HEAD_LENGTH);
  const bytes = new Uint8Array(head.length + rest.length);
  bytes.set(head);
  bytes.set(rest, head.length);
  return bytes;
}

import languageUrl from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz?url';
import coreUrl from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js?url';
import workerUrl from 'tesseract.js/dist/worker.min.js?url';

// A gap wider than this many line heights separates two table cells.
const CELL_GAP = 0.9;

const toAbsoluteUrl = url => new URL(url, location.href).href;

/** Every asset comes from node_modules; the library's defaults are a CDN. */
async function startWorker() {
  const { createWorker, OEM, PSM } = await import('tesseract.js');
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    cacheMethod: 'none',
    corePath: toAbsoluteUrl(coreUrl),
    // The library appends a file name; the fragment keeps the bundler's own name.
    langPath: `${toAbsoluteUrl(languageUrl)}#`,
    workerPath: toAbsoluteUrl(workerUrl),
  });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_BLOCK });
  return worker;
}

/** Tesseract returns a table row as one line, where Vision and ML Kit return one line a cell. */
function splitIntoCells({ bbox, words }) {
  const maxGap = (bbox.y1 - bbox.y0) * CELL_GAP;
  const cells = [];
  for (const word of words) {
    const cell = cells.at(-1);
    if (cell && word.bbox.x0 - cell.x1 <= maxGap) {
      cell.text += ` ${word.text}`;
      cell.x1 = word.bbox.x1;
      cell.y0 = Math.min(cell.y0, word.bbox.y0);
      cell.y1 = Math.max(cell.y1, word.bbox.y1);
    } else {
      cells.push({ text: word.text, ...word.bbox });
    }
  }
  return cells;
}

/** Real text recognition in the browser, with tesseract.js. */
export function createTextReaderStandIn() {
  let workerPromise;

  async function readLines({ uri }) {
    workerPromise ??= startWorker();
    const blob = await (await fetch(uri)).blob();
    const { width, height } = await createImageBitmap(blob);
    const worker = await workerPromise;
    const { data } = await worker.recognize(blob, {}, { blocks: true });
    return (data.blocks ?? [])
      .flatMap(block => block.paragraphs)
      .flatMap(paragraph => paragraph.lines)
      .flatMap(splitIntoCells)
      .map(({ text, x0, x1, y0, y1 }) => ({
        text,
        x: x0 / width,
        y: y0 / height,
        width: (x1 - x0) / width,
        height: (y1 - y0) / height,
      }));
  }

  return { readLines };
}

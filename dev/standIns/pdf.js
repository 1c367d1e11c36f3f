import { View } from 'react-native';

// The frame is transparent only while its colour scheme matches the document's.
const FRAME_STYLE = {
  border: 0,
  colorScheme: 'light',
  height: '100%',
  width: '100%',
};
const PAGE_GAP = 16;
const VIEWER_CSS = `
  body { width: auto; }
  .page { margin: ${PAGE_GAP}px auto; box-shadow: 0 2px 12px #0f172a33; }`;

/** Draws the pages as a PDF viewer does: apart, and scaled down to fit. */
function fitPages({ target: frame }) {
  const { body, head } = frame.contentDocument;
  head.insertAdjacentHTML('beforeend', `<style>${VIEWER_CSS}</style>`);
  const pageWidth = body.firstElementChild.offsetWidth + 2 * PAGE_GAP;
  body.style.zoom = Math.min(1, frame.clientWidth / pageWidth);
}

function PdfView({ uri, label, style }) {
  return (
    <View style={style}>
      <iframe src={uri} title={label} onLoad={fitPages} style={FRAME_STYLE} />
    </View>
  );
}

/** A browser cannot write a PDF, so the file holds the paginated HTML. */
export function createPdfStandIn(controls) {
  const outcome = controls.addControl({
    id: 'pdf',
    label: 'PDF conversion',
    options: ['success', 'failure'],
  });
  return {
    async createPdf({ html }) {
      if (outcome.getValue() === 'failure') {
        throw new Error('The PDF stand-in is set to fail.');
      }
      return URL.createObjectURL(new Blob([html], { type: 'text/html' }));
    },
    PdfView,
  };
}

/** Opens the browser's print dialog, which can also save a real PDF. */
export function createPrinterStandIn() {
  return {
    printPdf: ({ uri }) =>
      new Promise(resolve => {
        const frame = document.createElement('iframe');
        frame.style.cssText = 'position: fixed; visibility: hidden';
        frame.src = uri;
        frame.addEventListener('load', () => {
          frame.contentWindow.addEventListener('afterprint', () => {
            setTimeout(() => frame.remove());
            resolve();
          });
          frame.contentWindow.print();
        });
        document.body.append(frame);
      }),
  };
}

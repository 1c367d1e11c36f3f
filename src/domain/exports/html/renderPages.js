import { escapeMarkup } from '../escapeMarkup';
import { renderText } from './renderText';
import { BLOCK_GAP, FOOTER_HEIGHT, PAGE_MARGIN, renderStyles } from './styles';

// Sizes in points.
const LETTER = { width: 612, height: 792 };
const A4 = { width: 595, height: 842 };

const PIXELS_PER_POINT = 96 / 72;

// Keeps a page clear of the paper's edge, where rounding would add a blank page.
const BOTTOM_CLEARANCE = 24;

export function getPageSize(country) {
  return country === 'US' ? LETTER : A4;
}

const convertToPixels = points => Math.floor(points * PIXELS_PER_POINT);

export function getContentWidth(pageSize) {
  return convertToPixels(pageSize.width) - 2 * PAGE_MARGIN;
}

/**
 * Returns the HTML fragments of each page. WebKit neither repeats a table's
 * head nor keeps its rows whole, so pages are filled here from estimated heights.
 */
function paginateSections(sections, maxHeight) {
  const pages = [[]];
  let usedHeight = 0;

  function addBlock({ html, height }) {
    if (usedHeight > 0 && usedHeight + height > maxHeight) {
      pages.push([]);
      usedHeight = 0;
    }
    pages[pages.length - 1].push(`<div class="block">${html}</div>`);
    usedHeight += height + BLOCK_GAP;
  }

  function addTable({ head, groups }) {
    let index = 0;
    while (index < groups.length) {
      let html = head.html + groups[index].html;
      let height = head.height + groups[index].height;
      const isOnNewPage = usedHeight + height > maxHeight;
      const freeHeight = isOnNewPage ? maxHeight : maxHeight - usedHeight;
      index += 1;
      while (groups[index] && height + groups[index].height <= freeHeight) {
        html += groups[index].html;
        height += groups[index].height;
        index += 1;
      }
      addBlock({ html: `${html}</table>`, height });
    }
  }

  for (const section of sections) {
    if (section.groups) {
      addTable(section);
    } else {
      addBlock(section);
    }
  }
  return pages;
}

/** Returns an HTML document of `sections` (blocks and tables) on numbered pages. */
export function renderPages({ title, footer, sections, pageSize }, text) {
  const width = convertToPixels(pageSize.width);
  const height = convertToPixels(pageSize.height) - BOTTOM_CLEARANCE;
  const maxHeight = height - PAGE_MARGIN - FOOTER_HEIGHT - BLOCK_GAP;
  const pages = paginateSections(sections, maxHeight);

  const pagesHtml = pages.map((fragments, index) => {
    const pageNumber = text.t('documents.pageNumber', {
      number: index + 1,
      total: pages.length,
    });
    return `<section class="page">${fragments.join('')}<footer>${renderText('source', footer)}${renderText('number', pageNumber)}</footer></section>`;
  });
  return `<!doctype html>
<html lang="${text.format.language}"><head><meta charset="utf-8">
<meta name="format-detection" content="telephone=no">
<title>${escapeMarkup(title)}</title>
<style>${renderStyles({ pageSize, width, height })}</style></head>
<body>${pagesHtml.join('\n')}</body></html>`;
}

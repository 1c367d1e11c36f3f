import { describeNotice } from '../../pricing';
import { joinDetails } from '../../text';
import {
  createFieldsBlock,
  createFiguresBlock,
  createFootnotesBlock,
  createHeaderBlock,
  createNoteBlock,
} from '../html/blocks';
import { getContentWidth, renderPages } from '../html/renderPages';
import { createTable } from '../html/tables';
import { describeSalesTax } from '../labels';
import {
  describeDealsTable,
  describeOutletPricesTable,
  describeRatesTable,
  describeStepsTable,
} from './buildTables';
import {
  describeBuildFile,
  describeBuildTitle,
  listBuildInputs,
} from './describeBuild';

const INPUTS_PER_ROW = 4;

function createInputBlocks(inputs, width) {
  const blocks = [];
  for (let index = 0; index < inputs.length; index += INPUTS_PER_ROW) {
    const fields = inputs.slice(index, index + INPUTS_PER_ROW);
    blocks.push(createFieldsBlock(fields, width, INPUTS_PER_ROW));
  }
  return blocks;
}

function createWarningBlocks({ badges, notices }, width, text) {
  const warnings = [
    ...badges.map(badge => text.t(`documents.badgeNotes.${badge}`)),
    ...notices.map(notice => describeNotice(notice, text)),
  ];
  return warnings.length > 0
    ? [createNoteBlock(warnings.join('\n'), width)]
    : [];
}

/**
 * Returns the `{ name, html, pageSize }` of a priced build's report.
 * `outletPrices` are the consumer prices as Details lists them.
 */
export function createBuildPdf(
  { input, result, outletPrices, pageSize },
  text,
) {
  const { t, format } = text;
  const width = getContentWidth(pageSize);
  const { title, subtitle } = describeBuildTitle(input, text);
  const outletLabel = t(
    input.build.outlet === 'list' ? 'common.list' : 'common.shelf',
  );
  const figures = [
    [t('common.case'), result.casePrice],
    [t('common.bottle'), result.bottlePrice],
    [outletLabel, result.outletPrice],
  ].map(([label, price]) => ({
    label,
    value: format.formatMoney(price, result.currency),
  }));
  const tables = [
    describeStepsTable(result, 'case', text),
    describeStepsTable(result, 'bottle', text),
    describeOutletPricesTable(outletPrices, result.currency, text),
    describeDealsTable(result, outletLabel, text),
    describeRatesTable(result, text),
  ];
  const footnotes = [
    describeSalesTax(result.salesTax, text),
    t('documents.rateSet', {
      version: input.rateSet.version,
      date: format.formatDate(input.rateSet.publishedOn),
    }),
  ];

  const label = t('documents.build.title');
  const sections = [
    createHeaderBlock({ label, title, subtitle }, width),
    createFiguresBlock(figures, width),
    ...createWarningBlocks(result, width, text),
    ...createInputBlocks(listBuildInputs(input, text), width),
    ...tables.map(table => createTable(table, width)),
    createFootnotesBlock(footnotes, width),
  ];
  const footer = joinDetails([t('app.name'), t('documents.showsCosts'), title]);
  return {
    ...describeBuildFile(input, 'pdf', text),
    html: renderPages({ title, footer, sections, pageSize }, text),
    pageSize,
  };
}

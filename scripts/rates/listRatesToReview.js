// Usage: npm run rates:review [-- --date YYYY-MM-DD]
require('../registerBabel');

const { parseArgs } = require('node:util');
const v = require('valibot');
const { getLocalDate } = require('../../src/domain/dates');
const { bundledRateSet } = require('../../src/domain/rates');
const { runCommand } = require('./runCommand');
const { selectRatesToReview } = require('./selectRatesToReview');

function printRates(heading, rates, describeStatus) {
  console.log(`${heading}: ${rates.length}`);
  for (const rate of rates) {
    const source = rate.sourceUrl ?? rate.source ?? 'no source';
    console.log(`  ${rate.id}\t${describeStatus(rate)}\t${source}`);
  }
}

runCommand(() => {
  const { date } = parseArgs({
    options: { date: { type: 'string', default: getLocalDate(new Date()) } },
  }).values;
  if (!v.is(v.pipe(v.string(), v.isoDate()), date)) {
    throw new Error(`--date must be YYYY-MM-DD; received "${date}".`);
  }
  const { expiringRates, staleRates } = selectRatesToReview(
    bundledRateSet,
    date,
  );
  printRates(
    'Expired or expiring within 14 days',
    expiringRates,
    rate =>
      `ends ${rate.effectiveTo}, ${rate.hasSuccessor ? 'has a successor' : 'NO SUCCESSOR'}`,
  );
  printRates(
    'Checked over a year ago',
    staleRates,
    rate => `checked ${rate.checkedOn}`,
  );
});

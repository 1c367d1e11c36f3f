import fs from 'fs';
import path from 'path';
import * as v from 'valibot';
import { listRegions, PRODUCT_TYPES } from '../pricing';
import {
  assembleRateSet,
  bundledRateSet,
  findOverlaps,
  listScheduleRates,
  RateSetSchema,
  selectRates,
} from '.';

const DATA_DIRECTORY = path.join(__dirname, '../../../data/rates');
const AUTHORITY_HOST =
  /(\.gov|\.gov\.au|\.state\.\w\w\.us|revenue\.ie|mygov\.scot)$/;

const listIds = records => records.map(record => record.id).sort();
const listStates = (kind, category) =>
  new Set(
    bundledRateSet.rates
      .filter(
        rate =>
          rate.kind === kind &&
          (rate.category ?? category) === category &&
          !rate.optionId,
      )
      .map(rate => rate.state),
  );

/** Returns the ids of the schedules with no row for some product of `category` at one of `strengths`. */
function listSchedulesWithGaps(category, strengths) {
  const queries = PRODUCT_TYPES[category].flatMap(productType =>
    strengths.flatMap(abv =>
      [50, 750, 3000, 20000].flatMap(sizeMl =>
        ['retail', 'list'].map(outlet => ({
          category,
          productType,
          abv,
          sizeMl,
          outlet,
          originCountry: 'AR',
          optionIds: [],
          date: bundledRateSet.publishedOn,
        })),
      ),
    ),
  );
  // A markup schedule covers only the goods that the state prices.
  return listIds(
    bundledRateSet.schedules
      .filter(
        schedule => !['stateMarkup', 'controlMarkup'].includes(schedule.kind),
      )
      .filter(schedule =>
        queries.some(
          query =>
            selectRates(listScheduleRates(bundledRateSet, schedule.id), query)
              ?.length === 0,
        ),
      ),
  );
}

const listTenths = (first, last) =>
  Array.from(
    { length: (last - first) * 10 + 1 },
    (_, index) => (first * 10 + index) / 10,
  );

test('passes the schema', () => {
  expect(v.safeParse(RateSetSchema, bundledRateSet).issues).toBeUndefined();
});

test('includes every file in data/rates', () => {
  const jurisdictions = fs
    .readdirSync(DATA_DIRECTORY)
    .filter(fileName => fileName !== 'version.json')
    .map(fileName => require(path.join(DATA_DIRECTORY, fileName)));
  expect(listIds(bundledRateSet.rates)).toEqual(
    listIds(assembleRateSet({ jurisdictions }).rates),
  );
});

test('has no overlapping rows', () => {
  expect(findOverlaps(bundledRateSet)).toEqual([]);
});

test('has no gap for wine from 6.5% to 21% ABV', () => {
  expect(listSchedulesWithGaps('wine', listTenths(6.5, 21))).toEqual([]);
});

test('has no gap for spirits at any ABV', () => {
  expect(listSchedulesWithGaps('spirits', listTenths(0.5, 80))).toEqual([]);
});

test('has spirits excise for the 33 license states and DC', () => {
  expect(listStates('stateExcise', 'spirits').size).toBe(34);
});

test('has wine excise in every state but New Hampshire, Pennsylvania and Utah', () => {
  const states = listStates('stateExcise', 'wine');
  expect(listRegions('US').filter(state => !states.has(state))).toEqual([
    'NH',
    'PA',
    'UT',
  ]);
});

test('has an excise or a state markup for spirits in every state', () => {
  const states = ['stateExcise', 'stateMarkup', 'controlMarkup'].flatMap(
    kind => [...listStates(kind, 'spirits')],
  );
  expect(states.sort()).toEqual([...listRegions('US')].sort());
});

test('links only to authorities', () => {
  const urls = bundledRateSet.rates.map(rate => rate.sourceUrl).filter(Boolean);
  expect(
    urls.filter(url => !AUTHORITY_HOST.test(new URL(url).hostname)),
  ).toEqual([]);
});

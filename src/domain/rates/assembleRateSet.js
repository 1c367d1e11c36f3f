import { MARKET_CURRENCIES } from './countries';

const IDENTITY_FIELDS = [
  'category',
  'productTypes',
  'origins',
  'outlet',
  'optionId',
  'component',
  'abvAbove',
  'abvFrom',
  'abvBelow',
  'abvUpTo',
  'sizeAboveMl',
  'sizeUpToMl',
  'effectiveFrom',
];

/** A row keeps its id when only its amount, end date or source changes. */
function createRateId(scheduleId, row) {
  const conditions = IDENTITY_FIELDS.filter(field => field in row).map(
    field => `${field}=${row[field]}`,
  );
  return [scheduleId, ...conditions].join(';');
}

function getProvenance(jurisdiction, sourceId) {
  const source = jurisdiction.sources[sourceId];
  if (!source) {
    throw new Error(
      `source "${sourceId}" is not declared in the sources of ${jurisdiction.state ?? jurisdiction.country}`,
    );
  }
  return {
    source: source.name ?? null,
    sourceUrl: source.url ?? null,
    sourceKind: source.kind,
    sourceAsOf: source.asOf ?? null,
    isUnofficialCopy: source.isUnofficialCopy ?? false,
    checkedOn: source.checkedOn ?? jurisdiction.checkedOn,
    verified: source.kind === 'primary',
  };
}

const getLocation = ({ country, state = null }) => ({ country, state });

function listSchedules(jurisdiction) {
  return jurisdiction.schedules.map(({ rows, source, ...schedule }) => ({
    ...schedule,
    ...getLocation(jurisdiction),
  }));
}

function listOptions(jurisdiction) {
  return (jurisdiction.options ?? []).map(option => ({
    ...option,
    ...getLocation(jurisdiction),
  }));
}

function listRates(jurisdiction) {
  return jurisdiction.schedules.flatMap(schedule =>
    schedule.rows.map(row => ({
      id: createRateId(schedule.id, row),
      scheduleId: schedule.id,
      kind: schedule.kind,
      unit: schedule.unit,
      currency: MARKET_CURRENCIES[jurisdiction.country],
      estimate: false,
      ...getLocation(jurisdiction),
      ...row,
      ...getProvenance(jurisdiction, row.source ?? schedule.source),
    })),
  );
}

/** Expands the files in data/rates, which declare each source once, into a RateSet. */
export function assembleRateSet({ version, publishedOn, jurisdictions }) {
  return {
    schemaVersion: 1,
    version,
    publishedOn,
    schedules: jurisdictions.flatMap(listSchedules),
    options: jurisdictions.flatMap(listOptions),
    rates: jurisdictions.flatMap(listRates),
  };
}

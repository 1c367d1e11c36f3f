import developmentKeyPair from '../../../dev/hosts/developmentKeyPair.json';
import {
  deriveCrossRate,
  parseReferenceRates,
} from '../../../src/domain/exchangeRates';
import { parseTypedNumber } from '../../../src/domain/numbers';
import {
  CONTROL_FORMULA_STATES,
  describeStep,
  getUpcomingChanges,
  listPricePoints,
  listRateRows,
  priceBuild,
  solveTarget,
} from '../../../src/domain/pricing';
import { bundledRateSet } from '../../../src/domain/rates';
import {
  createSignedFile,
  readSignedRateSet,
} from '../../../src/domain/rates/update';
import { createInput, ensure, text } from './inputs';

const NEW_YORK = { country: 'US', state: 'NY' };
const SPIRITS = { category: 'spirits', productType: 'whisky', abv: '40' };
const ECB_XML = `<gesmes:Envelope><Cube><Cube time="2027-01-08">
  <Cube currency="USD" rate="1.17"/><Cube currency="GBP" rate="0.87"/>
</Cube></Cube></gesmes:Envelope>`;

function describePricing(input) {
  const result = priceBuild(input);
  ensure(result.ok, result);
  return [result, result.steps.map(step => describeStep(step, text))];
}

export function priceEachCountry() {
  const countries = ['UK', 'IE', 'AU', 'NZ'].map(country => ({ country }));
  return [NEW_YORK, ...countries].flatMap(jurisdiction => [
    describePricing(createInput(jurisdiction)),
    describePricing(createInput(jurisdiction, SPIRITS)),
  ]);
}

export function priceControlStates() {
  // Some states give no price until the user enters one of their constants.
  const results = CONTROL_FORMULA_STATES.map(state =>
    priceBuild(createInput({ country: 'US', state }, SPIRITS)),
  );
  return ensure(
    results.some(result => result.ok),
    results,
  );
}

export function solveTargets() {
  const input = { ...createInput(NEW_YORK), targetPrice: '17.99' };
  const solutions = ['fob', 'margin', 'depletion'].map(solveFor =>
    solveTarget({ ...input, solveFor }),
  );
  ensure(
    solutions.every(solution => solution.ok),
    solutions,
  );
  return [solutions, listPricePoints(input)];
}

export function listRates() {
  const input = createInput({ country: 'UK' });
  return [listRateRows(input), getUpcomingChanges(input)];
}

export function parseTypedNumbers() {
  return ['1.234,50', '£60', '1,2,'].map(value =>
    parseTypedNumber(value, { decimalSeparator: ',', allowsGrouping: true }),
  );
}

export function readExchangeRates() {
  return deriveCrossRate(parseReferenceRates(ECB_XML), 'GBP', 'USD');
}

export async function verifyRateSignature() {
  const { privateKey, publicKey } = developmentKeyPair;
  const bytes = createSignedFile(bundledRateSet, privateKey);
  const accepted = await readSignedRateSet(bytes, publicKey);
  const refused = await readSignedRateSet(bytes.subarray(0, -1), publicKey);
  return ensure(accepted.rateSet && refused.error, [accepted, refused]);
}

import { Decimal } from '../../src/domain/numbers';
import { bundledRateSet } from '../../src/domain/rates';
import {
  createNextVersion,
  createSignedFile,
  MAX_SIGNED_FILE_BYTE_COUNT,
} from '../../src/domain/rates/update';
import { createOutcomeHandler, sendBody } from './createOutcomeHandler';
import developmentKeyPair from './developmentKeyPair.json';

const UNTRUSTED_PRIVATE_KEY = '11'.repeat(32);

/** The next version of the bundled set, with every excise rate 10% higher. */
export const newerRateSet = {
  ...bundledRateSet,
  version: createNextVersion(
    bundledRateSet.version,
    bundledRateSet.publishedOn,
  ),
  rates: bundledRateSet.rates.map(rate =>
    rate.scheduleId.endsWith('-excise') && rate.amount !== null
      ? { ...rate, amount: new Decimal(rate.amount).times('1.1').toFixed() }
      : rate,
  ),
};

const signRateSet = rateSet =>
  Buffer.from(createSignedFile(rateSet, developmentKeyPair.privateKey));

/** Changes one digit of an amount, so that only the signature reveals it. */
function alterOneByte(file) {
  const amountPrefix = '"amount":"';
  const digitIndex = file.indexOf(amountPrefix) + amountPrefix.length;
  const digit = String.fromCharCode(file[digitIndex]);
  file.write(digit === '9' ? '8' : '9', digitIndex);
  return file;
}

// Each faulty file derives from the newer set, so accepting one would show.
const FILE_FACTORIES = {
  current: () => signRateSet(bundledRateSet),
  newer: () => signRateSet(newerRateSet),
  older: () =>
    signRateSet({
      ...newerRateSet,
      version: '2020.01.01.1',
      publishedOn: '2020-01-01',
    }),
  badSignature: () => createSignedFile(newerRateSet, UNTRUSTED_PRIVATE_KEY),
  alteredByte: () => alterOneByte(signRateSet(newerRateSet)),
  truncated: () => signRateSet(newerRateSet).subarray(0, -1000),
  badSchema: () =>
    signRateSet({
      ...newerRateSet,
      rates: newerRateSet.rates.map(rate => ({ ...rate, amount: 'free' })),
    }),
  oversized: () =>
    signRateSet({
      ...newerRateSet,
      padding: ' '.repeat(MAX_SIGNED_FILE_BYTE_COUNT),
    }),
};

function createFileResponder(createFile) {
  let file;
  return response => {
    file ??= createFile();
    sendBody(response, 'application/json', file);
  };
}

export const handleRateSetRequest = createOutcomeHandler(
  Object.fromEntries(
    Object.entries(FILE_FACTORIES).map(([outcome, createFile]) => [
      outcome,
      createFileResponder(createFile),
    ]),
  ),
);

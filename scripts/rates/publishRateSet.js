// Usage: npm run rates:publish -- --key <private key file> [--output <file>]
require('../registerBabel');

const path = require('node:path');
const { parseArgs } = require('node:util');
const { endpoints } = require('../../src/config/endpoints');
const { getLocalDate } = require('../../src/domain/dates');
const { readKeyFile } = require('./keyFile');
const { runCommand } = require('./runCommand');
const { writeSignedRateSet } = require('./writeSignedRateSet');

runCommand(() => {
  const { values } = parseArgs({
    options: {
      key: { type: 'string' },
      output: { type: 'string', default: 'dist/rate-set.json' },
    },
  });
  if (!values.key) {
    throw new Error('--key <private key file> is required.');
  }
  const rateSet = writeSignedRateSet({
    sourceDirectory: path.join(__dirname, '..', '..', 'data', 'rates'),
    outputPath: values.output,
    keyPair: readKeyFile(values.key),
    trustedPublicKey: endpoints.rateSetPublicKey,
    date: getLocalDate(new Date()),
  });
  console.log(
    `Wrote version ${rateSet.version} (${rateSet.rates.length} rates) to ${values.output}.`,
  );
  console.log('Upload that file, and commit data/rates/version.json.');
});

// Usage: npm run rates:keygen -- --output <private key file>
require('../registerBabel');

const { parseArgs } = require('node:util');
const { writeKeyFile } = require('./keyFile');
const { runCommand } = require('./runCommand');

runCommand(() => {
  const { values } = parseArgs({ options: { output: { type: 'string' } } });
  if (!values.output) {
    throw new Error('--output <private key file> is required.');
  }
  const publicKey = writeKeyFile(values.output);
  console.log(`Wrote the private key to ${values.output}.`);
  console.log(
    `Set rateSetPublicKey in src/config/endpoints.js to ${publicKey}`,
  );
});

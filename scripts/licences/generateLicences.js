const fs = require('node:fs');
const path = require('node:path');

const prettier = require('prettier');

const { collectLicences } = require('./collectLicences');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_FILE = 'src/features/settings/licences.json';

async function generateLicences() {
  const licences = collectLicences(PROJECT_DIRECTORY);
  fs.writeFileSync(
    path.join(PROJECT_DIRECTORY, OUTPUT_FILE),
    await prettier.format(JSON.stringify(licences), { parser: 'json' }),
  );
  console.log(`Wrote ${licences.packages.length} packages to ${OUTPUT_FILE}.`);
}

generateLicences();

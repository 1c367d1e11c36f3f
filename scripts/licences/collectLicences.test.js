const path = require('node:path');

const { dependencies } = require('../../package.json');
const licences = require('../../src/features/settings/licences.json');
const { collectLicences } = require('./collectLicences');

const collected = collectLicences(path.resolve(__dirname, '../..'));
const listNames = ({ packages }) => packages.map(({ name }) => name);

test('every direct dependency is listed', () => {
  expect(listNames(collected)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});

test('development tools are not listed', () => {
  expect(listNames(collected)).not.toContain('playwright-core');
});

test('licences.json is current; `npm run licences` regenerates it', () => {
  expect(licences.packages).toEqual(collected.packages);
});

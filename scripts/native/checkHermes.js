// Runs one Metro bundle of the domain's main paths on a Hermes VM and in Node, and compares the
// results. Jest and the browser preview hide a built-in that Hermes lacks.
const assert = require('node:assert/strict');
const path = require('node:path');
const { createBundle } = require('./createBundle');
const {
  HERMES_PLATFORM_DIRECTORY,
  runChecks,
  runCommand,
} = require('./project');

const HERMES_VM = path.join(
  __dirname,
  'node_modules/hermes-engine-cli',
  HERMES_PLATFORM_DIRECTORY,
  'hermes',
);

const { bundleFile } = createBundle({
  entryFile: 'scripts/native/hermes/runScenarios.js',
  platform: 'android',
  // The VM is older than the app's, so it needs classes transpiled too.
  extraArgs: ['--unstable-transform-profile', 'default'],
});
const expectedOutcomes = JSON.parse(runCommand(process.execPath, [bundleFile]));
const actualOutcomes = JSON.parse(runCommand(HERMES_VM, ['-w', bundleFile]));

function compareOutcomes(name) {
  const expected = expectedOutcomes[name];
  const actual = actualOutcomes[name];
  assert(!expected.error, `In Node: ${expected.error}`);
  assert(!actual.error, `On Hermes: ${actual.error}`);
  assert.deepEqual(actual.result, expected.result);
  return 'same result on Hermes and in Node';
}

runChecks(
  Object.fromEntries(
    Object.keys(expectedOutcomes).map(name => [
      name,
      () => compareOutcomes(name),
    ]),
  ),
);

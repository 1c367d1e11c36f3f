const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../../../package.json');
const { ROOT_DIRECTORY, runReactNative } = require('../project');

function hasNativeCode(packageName) {
  const directory = path.join(ROOT_DIRECTORY, 'node_modules', packageName);
  return fs.readdirSync(directory).some(name => name.endsWith('.podspec'));
}

function readLinkedLibraries() {
  return JSON.parse(runReactNative(['config'])).dependencies;
}

function checkAutolinking() {
  const libraries = readLinkedLibraries();
  const expectedNames = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  for (const platform of ['android', 'ios']) {
    const linkedNames = Object.keys(libraries).filter(
      name => libraries[name].platforms[platform],
    );
    assert.deepEqual(linkedNames.sort(), expectedNames.sort());
  }
  return `${expectedNames.length} libraries link on both platforms`;
}

module.exports = { checkAutolinking, readLinkedLibraries };

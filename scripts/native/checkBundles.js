// Makes each release bundle, compiles it to Hermes bytecode, and checks what it contains.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { devDependencies } = require('../../package.json');
const { createBundle } = require('./createBundle');
const {
  HERMES_PLATFORM_DIRECTORY,
  ROOT_DIRECTORY,
  readText,
  runChecks,
  runCommand,
} = require('./project');

const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_PLATFORM_DIRECTORY}/hermesc`;
const TOOLING_PATTERN = /^(dev|scripts|test)\/|\.test\.js$/;

// Babel inserts imports of its helpers into the app's own code.
const TOOLING_PACKAGES = Object.keys(devDependencies).filter(
  name => name !== '@babel/runtime',
);

function isTooling(source) {
  return (
    TOOLING_PATTERN.test(source) ||
    TOOLING_PACKAGES.some(name => source.startsWith(`node_modules/${name}/`))
  );
}

function checkBundle(platform) {
  const { bundleFile, sourceMapFile } = createBundle({
    entryFile: 'index.js',
    platform,
  });
  const sources = JSON.parse(readText(sourceMapFile)).sources.map(source =>
    path.relative(ROOT_DIRECTORY, source),
  );
  assert(
    sources.includes('src/App.js'),
    'The source map does not list src/App.js.',
  );
  assert.deepEqual(sources.filter(isTooling), []);

  const bytecodeFile = `${bundleFile}.hbc`;
  runCommand(HERMES_COMPILER, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodeFile,
    bundleFile,
  ]);
  const megabytes = (fs.statSync(bytecodeFile).size / 1e6).toFixed(1);
  return `${sources.length} modules, none from dev/ or test/, ${megabytes} MB of bytecode`;
}

runChecks({
  'Android bundle': () => checkBundle('android'),
  'iOS bundle': () => checkBundle('ios'),
});

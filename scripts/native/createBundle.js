const path = require('node:path');
const { createTemporaryDirectory, runReactNative } = require('./project');

/** Bundles `entryFile` with Metro, as a release build does. */
function createBundle({ entryFile, platform, extraArgs = [] }) {
  const bundleFile = path.join(createTemporaryDirectory(), `${platform}.js`);
  const sourceMapFile = `${bundleFile}.map`;
  runReactNative([
    ...['bundle', '--platform', platform, '--entry-file', entryFile],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundleFile, '--sourcemap-output', sourceMapFile],
    ...extraArgs,
  ]);
  return { bundleFile, sourceMapFile };
}

module.exports = { createBundle };

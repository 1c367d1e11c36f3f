// `npm run screenshots -- [--only PATTERN] [--variants LIST] [--tall]`
// Captures each scene in scenes/ to .cache/screenshots, and reports serious
// accessibility violations. A variant is VIEWPORT-SCHEME-LANGUAGE.
require('../registerBabel');

const fs = require('fs');
const path = require('path');
const { parseArgs } = require('util');
const { launchBrowser } = require('../../test/browser/support/launchBrowser');
const startServers = require('../../test/browser/support/startServers');
const stopServers = require('../../test/browser/support/stopServers');
const { captureScene } = require('./captureScene');

const SCENES_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../.cache/screenshots');

const ALL_VARIANTS = ['smallPhone', 'desktop'].flatMap(viewport =>
  ['light', 'dark'].flatMap(colorScheme =>
    ['en', 'es'].map(language => `${viewport}-${colorScheme}-${language}`),
  ),
);

function listScenes(pattern) {
  return fs
    .readdirSync(SCENES_DIRECTORY)
    .flatMap(fileName =>
      require(path.join(SCENES_DIRECTORY, fileName)).SCENES.map(scene => ({
        ...scene,
        name: `${path.parse(fileName).name}-${scene.name}`,
      })),
    )
    .filter(scene => new RegExp(pattern).test(scene.name));
}

async function captureScreenshots() {
  const { values } = parseArgs({
    options: {
      only: { type: 'string', default: '' },
      variants: { type: 'string', default: ALL_VARIANTS.join(',') },
      tall: { type: 'boolean', default: false },
    },
  });
  await startServers();
  const browser = await launchBrowser();
  for (const scene of listScenes(values.only)) {
    for (const variant of values.variants.split(',')) {
      const outputPath = path.join(
        OUTPUT_DIRECTORY,
        variant,
        `${scene.name}.png`,
      );
      const problems = await captureScene(browser, {
        scene,
        variant,
        outputPath,
        isTall: values.tall,
      });
      for (const problem of problems) {
        console.error(`${variant}/${scene.name}: ${problem}`);
        process.exitCode = 1;
      }
    }
  }
  await browser.close();
  stopServers();
  console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
}

captureScreenshots();

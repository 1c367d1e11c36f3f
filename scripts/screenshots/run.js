// `npm run screenshots -- [--only PATTERN] [--variants LIST] [--tall]`
// Captures each scene in scenes/ to .cache/screenshots, and reports serious
// accessibility violations. A variant is VIEWPORT-SCHEME-LANGUAGE.
require('../registerBabel');

const fs = require('fs');
const os = require('os');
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

async function drainQueue(browser, queue) {
  while (queue.length > 0) {
    const job = queue.shift();
    const name = path.join(job.variant, job.scene.name);
    const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
    for (const problem of await captureScene(browser, { ...job, outputPath })) {
      console.error(`${name}: ${problem}`);
      process.exitCode = 1;
    }
  }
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
  const queue = listScenes(values.only).flatMap(scene =>
    values.variants
      .split(',')
      .map(variant => ({ scene, variant, isTall: values.tall })),
  );
  await Promise.all(
    Array.from({ length: os.availableParallelism() }, () =>
      drainQueue(browser, queue),
    ),
  );
  await browser.close();
  stopServers();
  console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
}

captureScreenshots();

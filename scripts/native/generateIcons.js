// Renders assets/icon.svg into the icon files of both native projects.
require('../registerBabel');
const fs = require('node:fs');
const path = require('node:path');
const { launchBrowser } = require('../../test/browser/support/launchBrowser');
const { ROOT_DIRECTORY, readText } = require('./project');

const ANDROID_RESOURCES = 'android/app/src/main/res';
const APPLE_ASSETS = 'ios/Shelfward/Images.xcassets';
const ANDROID_SIZES = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
const LAUNCH_ICON_POINTS = 96;

const iconSvg = readText('assets/icon.svg');

const IMAGES = [
  // The system rounds this icon, and the App Store refuses transparency.
  {
    file: `${APPLE_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    size: 1024,
    isSquare: true,
  },
  ...[1, 2, 3].map(scale => ({
    file: `${APPLE_ASSETS}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    size: LAUNCH_ICON_POINTS * scale,
  })),
  ...Object.entries(ANDROID_SIZES).map(([density, size]) => ({
    file: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
    size,
  })),
  { file: 'assets/play-store-icon.png', size: 512, isSquare: true },
];

async function writeImage(page, { file, size, isSquare }) {
  const svg = isSquare ? iconSvg.replace(/ rx="\d+"/, '') : iconSvg;
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block }</style>${svg}`,
  );
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, file),
    omitBackground: !isSquare,
  });
}

function writeAdaptiveForeground() {
  const [, pathData] = iconSvg.match(/ d="([^"]+)"/);
  fs.writeFileSync(
    path.join(
      ROOT_DIRECTORY,
      ANDROID_RESOURCES,
      'drawable/ic_launcher_foreground.xml',
    ),
    `<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from assets/icon.svg by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportHeight="108"
    android:viewportWidth="108">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="${pathData}" />
</vector>
`,
  );
}

async function generateIcons() {
  writeAdaptiveForeground();
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) {
      await writeImage(page, image);
    }
  } finally {
    await browser.close();
  }
}

generateIcons();

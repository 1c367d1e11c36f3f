import fs from 'fs';
import path from 'path';
import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap(directory =>
      EXECUTABLE_NAMES.map(name => path.join(directory, name)),
    )
    .find(candidate => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

export function launchBrowser() {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: ['--use-fake-device-for-media-stream'],
  });
}

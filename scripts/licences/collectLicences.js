const fs = require('node:fs');
const path = require('node:path');

const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

function readLicenceText(packageDirectory) {
  return fs
    .readdirSync(packageDirectory, { withFileTypes: true })
    .filter(entry => entry.isFile() && LICENCE_FILE_PATTERN.test(entry.name))
    .map(entry => entry.name)
    .sort()
    .map(name => fs.readFileSync(path.join(packageDirectory, name), 'utf8'))
    .join('\n\n');
}

/** Joins hard-wrapped lines, so that the text wraps at the screen's width. */
function unwrapParagraphs(text) {
  return text
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

/**
 * Returns `{ packages, texts }` for the production dependencies in the lock
 * file, direct and transitive. A package's `textIndex` indexes `texts`, and is
 * null if the package has no licence file.
 */
function collectLicences(projectDirectory) {
  const lockFile = require(path.join(projectDirectory, 'package-lock.json'));
  const packagesByName = new Map();
  const texts = [];

  Object.entries(lockFile.packages)
    // Optional packages are per-platform build tools, which are not installed everywhere.
    .filter(
      ([location, { dev, optional, devOptional }]) =>
        location && !dev && !optional && !devOptional,
    )
    .forEach(([location, { license }]) => {
      const name = location.split('node_modules/').at(-1);
      if (packagesByName.has(name)) {
        return;
      }
      const text = unwrapParagraphs(
        readLicenceText(path.join(projectDirectory, location)),
      );
      if (text && !texts.includes(text)) {
        texts.push(text);
      }
      packagesByName.set(name, {
        name,
        licence: license ?? null,
        textIndex: text ? texts.indexOf(text) : null,
      });
    });

  const names = [...packagesByName.keys()].sort();
  return { packages: names.map(name => packagesByName.get(name)), texts };
}

module.exports = { collectLicences };

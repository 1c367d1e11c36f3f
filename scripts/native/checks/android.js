const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { findAll, listFiles, readText } = require('../project');
const { readLinkedLibraries } = require('./autolinking');

const SOURCE_DIRECTORY = 'android/app/src/main';
const MANIFEST_FILE = `${SOURCE_DIRECTORY}/AndroidManifest.xml`;
const PERMISSION_PATTERN = /<uses-permission\s+android:name="([^"]+)"/g;

/** Requires the app's manifest to declare or remove each permission that a library merges in. */
function checkAndroidPermissions() {
  const handledPermissions = findAll(
    readText(MANIFEST_FILE),
    PERMISSION_PATTERN,
  );
  const manifestFiles = Object.values(readLinkedLibraries())
    .map(({ root }) => path.join(root, 'android/src/main/AndroidManifest.xml'))
    .filter(file => fs.existsSync(file));
  for (const file of manifestFiles) {
    for (const permission of findAll(readText(file), PERMISSION_PATTERN)) {
      assert(
        handledPermissions.includes(permission),
        `${file} adds ${permission}.`,
      );
    }
  }
  return `${manifestFiles.length} library manifests add no permission`;
}

/** Returns names such as `string/app_name`. */
function listDefinedResources(file) {
  const [resourceType] = path.basename(path.dirname(file)).split('-');
  if (resourceType === 'values') {
    const matches = readText(file).matchAll(
      /<(color|string|style) name="(\w+)"/g,
    );
    return [...matches].map(([, type, name]) => `${type}/${name}`);
  }
  const viewIds = findAll(readText(file), /"@\+(id\/\w+)"/g);
  return [`${resourceType}/${path.parse(file).name}`, ...viewIds];
}

function listReferencedResources(file) {
  const text = readText(file);
  const xmlReferences = findAll(text, /[">]@(\w+\/\w+)["<]/g);
  const kotlinReferences = findAll(text, /(?<![\w.])R\.(\w+\.\w+)/g);
  return [
    ...xmlReferences,
    ...kotlinReferences.map(name => name.replace('.', '/')),
  ];
}

function checkAndroidResources() {
  const resources = new Set(
    listFiles(`${SOURCE_DIRECTORY}/res`, /\.(png|xml)$/).flatMap(
      listDefinedResources,
    ),
  );
  // The template's text field background refers to AppCompat's resources.
  const files = listFiles(
    SOURCE_DIRECTORY,
    /(?<!rn_edit_text_material)\.(kt|xml)$/,
  );
  for (const file of files) {
    for (const name of listReferencedResources(file)) {
      assert(
        resources.has(name),
        `${file} refers to the undefined resource ${name}.`,
      );
    }
  }
  return `every reference in ${files.length} files resolves`;
}

module.exports = { checkAndroidPermissions, checkAndroidResources };

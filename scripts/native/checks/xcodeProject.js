const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const xcode = require('xcode');
const { ROOT_DIRECTORY, findAll, listFiles, readText } = require('../project');

const PROJECT_FILE = 'ios/Shelfward.xcodeproj/project.pbxproj';

// A target builds the sources and resources in its directories, and no others.
const DIRECTORIES_BY_TARGET = {
  Shelfward: ['ios/Shelfward', 'ios/Shared'],
  PriceWidget: ['ios/PriceWidget', 'ios/Shared'],
};
const BUILT_FILE_PATTERN =
  /\.(mm|strings|swift|xcprivacy|xcassets\/Contents\.json)$/;

function unquote(value) {
  return value.replace(/^"|"$/g, '');
}

function readProject() {
  const { objects, rootObject } = xcode
    .project(path.join(ROOT_DIRECTORY, PROJECT_FILE))
    .parseSync().hash.project;
  const objectsById = Object.assign({}, ...Object.values(objects));
  return { objectsById, root: objectsById[rootObject] };
}

/** Maps the ID of each file and group to the paths of the files that it holds. */
function resolveFilePaths(objectsById, id, parentPath, pathsById = new Map()) {
  const { children, path: ownPath = '' } = objectsById[id];
  const resolvedPath = path.posix.join(parentPath, unquote(ownPath));
  const filePaths = children?.flatMap(({ value }) =>
    resolveFilePaths(objectsById, value, resolvedPath, pathsById).get(value),
  );
  return pathsById.set(id, filePaths ?? [resolvedPath]);
}

function listPhaseFiles({ objectsById, pathsById }, target, phaseType) {
  return target.buildPhases
    .map(({ value }) => objectsById[value])
    .filter(phase => phase.isa === phaseType)
    .flatMap(phase => phase.files)
    .flatMap(({ value }) => pathsById.get(objectsById[value].fileRef));
}

function checkTarget(project, target) {
  const builtFiles = ['PBXSourcesBuildPhase', 'PBXResourcesBuildPhase'].flatMap(
    phaseType => listPhaseFiles(project, target, phaseType),
  );
  const expectedFiles = DIRECTORIES_BY_TARGET[target.name]
    .flatMap(directory => listFiles(directory, BUILT_FILE_PATTERN))
    .map(file => file.replace('/Contents.json', ''));
  assert.deepEqual(builtFiles.sort(), expectedFiles.sort());

  const { objectsById } = project;
  for (const { value } of objectsById[target.buildConfigurationList]
    .buildConfigurations) {
    const { buildSettings } = objectsById[value];
    for (const setting of ['CODE_SIGN_ENTITLEMENTS', 'INFOPLIST_FILE']) {
      const file = path.join(
        ROOT_DIRECTORY,
        'ios',
        unquote(buildSettings[setting]),
      );
      assert(fs.existsSync(file), `${setting} names the missing file ${file}.`);
    }
  }
  return `${target.name} builds ${builtFiles.length} files`;
}

function checkXcodeProject() {
  const { objectsById, root } = readProject();
  for (const id of findAll(readText(PROJECT_FILE), /\b([0-9A-F]{24})\b/g)) {
    assert(
      objectsById[id],
      `The project refers to the undefined object ${id}.`,
    );
  }
  const project = {
    objectsById,
    pathsById: resolveFilePaths(objectsById, root.mainGroup, 'ios'),
  };
  const targets = root.targets.map(({ value }) => objectsById[value]);
  assert.deepEqual(
    targets.map(target => target.name),
    Object.keys(DIRECTORIES_BY_TARGET),
  );
  assert.deepEqual(
    listPhaseFiles(project, targets[0], 'PBXCopyFilesBuildPhase'),
    ['ios/PriceWidget.appex'],
  );
  return targets.map(target => checkTarget(project, target)).join(', ');
}

module.exports = { checkXcodeProject };

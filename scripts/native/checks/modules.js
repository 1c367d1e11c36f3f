// Compares the native modules with the code that React Native generates from src/specs.
const assert = require('node:assert/strict');
const path = require('node:path');
const { codegenConfig } = require('../../../package.json');
const {
  createTemporaryDirectory,
  findAll,
  listFiles,
  readText,
  runCommand,
} = require('../project');

const KOTLIN_DIRECTORY = 'android/app/src/main/java/com/shelfward/app';
const APPLE_DIRECTORY = 'ios/Shelfward/Modules';

// Apple devices sync through iCloud, which needs no authorization.
const ANDROID_ONLY_MODULES = ['DriveAuthorization'];

/** Returns `Billing` for NativeBilling.js, and so on. */
function listModuleNames() {
  return listFiles(codegenConfig.jsSrcsDir, /Native\w+\.js$/).map(
    file => file.match(/Native(\w+)\.js$/)[1],
  );
}

function runCodegen(platform) {
  const outputDirectory = createTemporaryDirectory();
  const schemaFile = path.join(outputDirectory, 'schema.json');
  runCommand(process.execPath, [
    require.resolve('@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js'),
    ...['--platform', platform, schemaFile, codegenConfig.jsSrcsDir],
  ]);
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-specs-cli.js',
    ...['--platform', platform, '--schemaPath', schemaFile],
    ...['--outputDir', outputDirectory, '--libraryName', codegenConfig.name],
    ...['--javaPackageName', codegenConfig.android.javaPackageName],
  ]);
  return outputDirectory;
}

// An untyped spec generates no method and only a warning, so an empty list fails too.
function assertImplemented(file, expectedMethods, actualMethods) {
  assert(expectedMethods.length > 0, `Codegen produced no method for ${file}.`);
  for (const method of expectedMethods) {
    assert(
      actualMethods.includes(method),
      `${file} does not implement ${method}.`,
    );
  }
}

/** Returns each abstract Java method as its Kotlin signature. */
function listAbstractMethods(javaText) {
  const matches = javaText.matchAll(/public abstract void (\w+)\((.*)\);/g);
  return [...matches].map(([, name, parameters]) => {
    const kotlinParameters = parameters
      .replace(/(\w+) (\w+)/g, '$2: $1')
      .replace(/\bboolean\b/g, 'Boolean');
    return `${name}(${kotlinParameters})`;
  });
}

function checkAndroidModules() {
  const packagePath = codegenConfig.android.javaPackageName.replaceAll(
    '.',
    '/',
  );
  const specDirectory = path.join(runCodegen('android'), 'java', packagePath);
  const packageText = readText(`${KOTLIN_DIRECTORY}/ShelfwardPackage.kt`);
  assert.match(
    readText(`${KOTLIN_DIRECTORY}/MainApplication.kt`),
    /ShelfwardPackage\(\)/,
  );

  const names = listModuleNames();
  for (const name of names) {
    const [file] = listFiles(
      KOTLIN_DIRECTORY,
      new RegExp(`/${name}Module.kt$`),
    );
    assert(file, `${name}Module.kt does not exist.`);
    assertImplemented(
      file,
      listAbstractMethods(readText(`${specDirectory}/Native${name}Spec.java`)),
      findAll(readText(file), /override fun (\w+\(.*?\))/g),
    );
    assert(
      packageText.includes(`Native${name}Spec.NAME to ::${name}Module`),
      `ShelfwardPackage does not register ${name}Module.`,
    );
  }
  return `${names.length} specs are implemented and registered`;
}

function listObjectiveCMethods(text) {
  return findAll(text, /^(- \(void\)[^;{]+)/gm).map(signature =>
    signature.replace(/\s+/g, ' ').trim(),
  );
}

function checkAppleModules() {
  const { name: libraryName, ios } = codegenConfig;
  const headerText = readText(
    path.join(runCodegen('ios'), libraryName, `${libraryName}.h`),
  );

  const names = listModuleNames().filter(
    name => !ANDROID_ONLY_MODULES.includes(name),
  );
  const expectedProviders = {};
  for (const name of names) {
    const file = `${APPLE_DIRECTORY}/${name}Module.mm`;
    const text = readText(file);
    const protocolPattern = new RegExp(
      `@protocol Native${name}Spec .*?@end`,
      's',
    );
    assertImplemented(
      file,
      listObjectiveCMethods(headerText.match(protocolPattern)?.[0] ?? ''),
      listObjectiveCMethods(text),
    );
    const [registeredName] = findAll(
      readText(`${codegenConfig.jsSrcsDir}/Native${name}.js`),
      /<Spec>\(\s*'(\w+)'/g,
    );
    for (const expectedText of [
      `@"${registeredName}"`,
      `Native${name}SpecJSI`,
    ]) {
      assert(text.includes(expectedText), `${file} lacks ${expectedText}.`);
    }
    expectedProviders[registeredName] = `${name}Module`;
  }
  assert.deepEqual(ios.modulesProvider, expectedProviders);
  return `${names.length} specs are implemented and registered`;
}

/** Requires an Objective-C++ call to each selector that a Swift class exports. */
function checkSwiftSelectors() {
  const callerText = listFiles(APPLE_DIRECTORY, /\.mm$/).map(readText).join('');
  const selectors = listFiles(APPLE_DIRECTORY, /\.swift$/).flatMap(file =>
    findAll(readText(file), /@objc\(([\w:]+)\)/g),
  );
  for (const selector of selectors) {
    const callPattern = new RegExp(
      `\\[.* ${selector.replaceAll(':', ':\\S+\\s*')}`,
    );
    assert(callPattern.test(callerText), `No module calls ${selector}.`);
  }
  return `${selectors.length} selectors match their calls`;
}

module.exports = {
  checkAndroidModules,
  checkAppleModules,
  checkSwiftSelectors,
};

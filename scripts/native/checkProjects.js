// Checks the native projects as far as is possible without the Apple and Android SDKs.
const {
  checkAndroidPermissions,
  checkAndroidResources,
} = require('./checks/android');
const { checkAutolinking } = require('./checks/autolinking');
const {
  checkAndroidModules,
  checkAppleModules,
  checkSwiftSelectors,
} = require('./checks/modules');
const {
  checkKotlinSyntax,
  checkSwiftSyntax,
  checkXmlSyntax,
} = require('./checks/syntax');
const { checkXcodeProject } = require('./checks/xcodeProject');
const { runChecks } = require('./project');

runChecks({
  'Android modules': checkAndroidModules,
  'Android permissions': checkAndroidPermissions,
  'Android resources': checkAndroidResources,
  'Apple modules': checkAppleModules,
  'Swift selectors': checkSwiftSelectors,
  'Xcode project': checkXcodeProject,
  Autolinking: checkAutolinking,
  'Kotlin syntax': checkKotlinSyntax,
  'Swift syntax': checkSwiftSyntax,
  'XML syntax': checkXmlSyntax,
});

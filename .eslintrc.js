// Each layer of src/ may import only the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['features'],
  ['components'],
  ['stores'],
  ['storage', 'api'],
  ['domain'],
];

const NATIVE_PACKAGES = [
  '@react-native-clipboard/*',
  '@react-native-documents/*',
  '@react-native-menu/*',
  'react-native-blob-util',
  'react-native-cloud-storage',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-pdf',
  'react-native-share',
  'react-native-vision-camera',
];

const TEXT_PROP = '/(label|title|hint|caption|message|placeholder|suffix)$/i';
const WORD_LITERAL = 'Literal[value=/[a-z]{2}/i]';
const UI_STRING_SELECTORS = [
  'JSXText[value=/[a-z]/i]',
  `JSXElement > JSXExpressionContainer > ${WORD_LITERAL}`,
  `JSXAttribute[name.name=${TEXT_PROP}] > ${WORD_LITERAL}`,
  `JSXAttribute[name.name=${TEXT_PROP}] > JSXExpressionContainer > ${WORD_LITERAL}`,
  `Property[key.name=${TEXT_PROP}] > ${WORD_LITERAL}.value`,
];

const TEST_FILES = ['*.test.js'];
const HERMES_MESSAGE = 'Hermes does not provide this built-in.';

const toolingImports = {
  group: ['**/dev/**', '**/test/**'],
  message: 'src/ must not import dev/ or test/.',
};
const nativeImports = {
  group: [...NATIVE_PACKAGES, '**/specs/*', '**/services/**'],
  message: 'Use the services object; only src/services imports native code.',
};
const uiImports = {
  group: ['react', 'react-*', '@react-*/*', '**/i18n', '**/theme'],
  message: 'src/domain must load in plain Node.',
};

function createImportOverride(files, patterns) {
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function createLayerOverride(directories, layerIndex) {
  const upperLayers = LAYERS.slice(0, layerIndex).flat();
  const patterns = [toolingImports, nativeImports];
  if (upperLayers.length > 0) {
    patterns.push({
      group: upperLayers.map(directory => `../**/${directory}/**`),
      message: `src/${directories[0]} must not import an upper layer.`,
    });
  }
  if (directories.includes('domain')) {
    patterns.push(uiImports);
  }
  return createImportOverride(
    directories.map(directory => `src/${directory}/**`),
    patterns,
  );
}

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  ignorePatterns: ['/dist', '/coverage', '/android', '/ios'],
  rules: {
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    { files: ['*.js'], parser: 'hermes-eslint' },
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 2022, sourceType: 'module' },
    },
    {
      files: ['scripts/**', 'dev/**', 'test/**', ...TEST_FILES],
      env: { node: true },
    },
    { files: ['test/**'], env: { jest: true } },
    {
      files: ['dev/**', 'test/browser/**', 'scripts/**'],
      env: { browser: true },
    },
    {
      files: ['src/**', './index.js'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-syntax': [
          'error',
          ...UI_STRING_SELECTORS.map(selector => ({
            selector,
            message: 'Put UI text in src/i18n and use t().',
          })),
        ],
        'react-native/no-color-literals': 'error',
        'no-restricted-globals': [
          'error',
          ...['Buffer', 'crypto', 'structuredClone', 'TextDecoder'].map(
            name => ({ name, message: HERMES_MESSAGE }),
          ),
          ...['document', 'window'].map(name => ({
            name,
            message: 'src/ must not use the DOM.',
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            { property: 'formatToParts' },
            { property: 'groupBy' },
            { property: 'toSorted' },
            { object: 'Intl', property: 'PluralRules' },
          ].map(entry => ({ ...entry, message: HERMES_MESSAGE })),
        ],
      },
    },
    createImportOverride(['src/**'], [toolingImports, nativeImports]),
    createImportOverride(['src/services/**', './index.js'], [toolingImports]),
    ...LAYERS.map(createLayerOverride),
  ],
};

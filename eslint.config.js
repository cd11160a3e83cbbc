const {readdirSync} = require('node:fs');
const path = require('node:path');
const reactNativeConfig = require('@react-native/eslint-config/flat');

/** Directories of src/, from the top layer to the bottom one. Imports point down or sideways. */
const LAYERS = [
  ['navigation'],
  ['features'],
  ['api', 'components', 'offline', 'session'],
  ['assets', 'services', 'theme', 'utils'],
];

const featureNames = readdirSync(path.join(__dirname, 'src/features'));

function forbidDirectories(directories, message) {
  return {regex: `^(\\.\\./)+(${directories.join('|')})(/|$)`, message};
}

function forbidHigherLayers(layerIndex) {
  return forbidDirectories(
    ['App', ...LAYERS.slice(0, layerIndex).flat()],
    'A module may not import from a higher layer.',
  );
}

function restrictImports(files, patterns = []) {
  const developmentCode = {
    regex: '^(\\.\\.?/)+(dev|e2e)/',
    message: 'Product code may not import development code.',
  };
  const wholeLibraries = {
    regex: '^(date-fns|lodash)$',
    message:
      'Metro bundles the whole library. Import the function by its path, such as date-fns/format.',
  };
  return {
    files,
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [developmentCode, wholeLibraries, ...patterns]},
      ],
    },
  };
}

const layerRules = LAYERS.map((directories, layerIndex) =>
  restrictImports(
    directories.map(directory => `src/${directory}/**/*.{ts,tsx}`),
    [forbidHigherLayers(layerIndex)],
  ),
);

const featureRules = featureNames.map(featureName =>
  restrictImports(
    [`src/features/${featureName}/**/*.{ts,tsx}`],
    [
      forbidHigherLayers(1),
      forbidDirectories(
        ['features', ...featureNames.filter(name => name !== featureName)],
        'A feature may not import another feature. Move the shared code to a lower layer.',
      ),
    ],
  ),
);

module.exports = [
  {
    ignores: [
      '**/build/',
      'android/',
      'ios/',
      'server/',
      'src/api/generated/',
      'test-results/',
      'vendor/',
    ],
  },
  ...reactNativeConfig,
  restrictImports(['index.js', 'src/**/*.{ts,tsx}']),
  ...layerRules,
  ...featureRules,
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-console': 'error',
    },
  },
  {
    // Playwright fixtures call a parameter named `use`, and its `expect` is not Jest's.
    files: ['e2e/**'],
    rules: {'jest/valid-expect': 'off', 'react-hooks/rules-of-hooks': 'off'},
  },
];

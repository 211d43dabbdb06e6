const fs = require('node:fs');
const path = require('node:path');

const TEST_FILES = ['**/__tests__/**', '**/*.test.js'];
const SHARED_DIRECTORIES = ['api', 'components', 'theme', 'utilities'];

// Declared by React Native's configuration or common in browser code, but absent from Hermes.
const BROWSER_GLOBALS = [
  'document',
  'window',
  'navigator',
  'location',
  'localStorage',
  'sessionStorage',
  'TextDecoder',
];

const COLOR_PATTERN = '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i';
const COLOR_MESSAGE = 'Take colors from js/theme.';
const colorLiteralRestrictions = [
  {selector: `Literal[value=${COLOR_PATTERN}]`, message: COLOR_MESSAGE},
  {selector: `TemplateElement[value.raw=${COLOR_PATTERN}]`, message: COLOR_MESSAGE},
  {
    selector:
      'Property[key.name=/[cC]olor$/] > Literal.value[value!="transparent"][raw=/^.(white|black|red|gr[ae]y).$/]',
    message: COLOR_MESSAGE,
  },
];
const webPlatformRestriction = {
  selector:
    ':matches(BinaryExpression[left.property.name="OS"][right.value="web"], CallExpression[callee.object.name="Platform"] Property[key.name="web"])',
  message: 'js/ is phone code. Hand browser behavior in from dev/.',
};

const toPaths = (...relativePaths) => relativePaths.map((relativePath) => path.join(__dirname, relativePath));

const nonDevicePaths = fs
  .readdirSync(path.join(__dirname, 'js'))
  .filter((name) => name !== 'device')
  .map((name) => `js/${name}`);

const importZones = [
  {
    target: toPaths(...nonDevicePaths, 'dev', 'test'),
    from: toPaths('js/device'),
    message: 'Only index.js imports js/device. Read the adapters from the device context.',
  },
  {
    target: toPaths('js', 'index.js'),
    from: toPaths('dev', 'test', 'e2e'),
    message: 'The app ships without dev/, test/ and e2e/.',
  },
  {
    target: toPaths(...SHARED_DIRECTORIES.map((name) => `js/${name}`), 'js/device'),
    from: toPaths('js'),
    except: [...SHARED_DIRECTORIES, 'device'],
    message: 'Shared code imports no feature.',
  },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['/android/', '/build/', '/coverage/', '/ios/', '/server/', '/js/api/generatedApi.*'],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    'eslint-comments/no-use': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'import/no-unresolved': ['error', {ignore: ['^[^.]']}],
    'import/named': 'error',
  },
  overrides: [
    {
      files: ['./index.js', 'js/**', 'dev/**', 'test/**'],
      excludedFiles: TEST_FILES,
      rules: {'import/no-restricted-paths': ['error', {zones: importZones}]},
    },
    {
      files: ['./index.js', 'js/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
        'no-restricted-syntax': ['error', webPlatformRestriction, ...colorLiteralRestrictions],
      },
    },
    {files: ['js/theme/**'], rules: {'no-restricted-syntax': ['error', webPlatformRestriction]}},
    {files: ['test/**'], env: {jest: true}},
    {files: ['*.config.js', '.*.js', 'dev/**', 'e2e/**', 'scripts/**', 'test/**', ...TEST_FILES], env: {node: true}},
  ],
};

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

/** From top to bottom. A directory imports only from its own layer and the layers below. */
const LAYERS = [['screens'], ['hooks'], ['storage', 'sync', 'api'], ['domain']];

const toSourcePaths = (names) => names.map((name) => `./mobile/src/${name}/**`);

const importZones = [
  { target: './mobile', from: ['./dev', './test'], message: 'The shipped app is self-contained.' },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toSourcePaths(layer),
    from: toSourcePaths([...LAYERS.slice(0, index + 1).flat(), 'navigation']),
    // The API's types describe the data of every layer.
    except: ['**/api/generated/*', '**/api/types.ts'],
    message: 'Imports point one way: screens → hooks → storage, sync, api → domain.',
  })),
];

const NO_BROWSER_BRANCH = {
  selector: "BinaryExpression[left.property.name='OS'] > Literal[value='web']",
  message: 'Hand in a stand-in from dev/ instead of branching on the browser.',
};

const NO_COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\(|white$|black$)/i]',
  message: 'Take colours from the theme.',
};

/** tsconfig.json's `lib` declares these, and Node and Chromium have them, so no test would fail. */
const MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

/** Globals of Node or of a browser that a phone does not have. */
const MISSING_GLOBALS = ['Buffer', 'crypto', 'document', 'localStorage', 'location', 'window'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', 'mobile/src/api/generated', 'playwright-report']),
  expoConfig,
  {
    rules: {
      'max-lines': ['error', 300],
      // tsc checks these, and the plugin parses every dependency to do so.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['mobile/**/*.ts', 'mobile/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-globals': ['error', ...MISSING_GLOBALS],
      'no-restricted-properties': ['error', ...MISSING_FROM_HERMES],
      'no-restricted-syntax': ['error', NO_BROWSER_BRANCH],
    },
  },
  {
    files: ['mobile/src/{screens,components,navigation}/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', NO_BROWSER_BRANCH, NO_COLOR_LITERAL] },
  },
  {
    // A Playwright fixture receives a callback named `use`, and must destructure its first argument.
    files: ['test/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const NETWORK_MESSAGE = 'Parcelbook is offline: src/ must not use a network API.';
const HERMES_MESSAGE = 'Hermes does not implement this API, although Node does.';

/** For each layer of src/, the layers that it must not import. */
const FORBIDDEN_LAYERS = {
  hooks: ['storage', 'stores', 'services', 'components', 'navigation', 'screens'],
  lib: [
    'hooks',
    'storage',
    'stores',
    'services',
    'i18n',
    'theme',
    'components',
    'navigation',
    'screens',
  ],
  storage: ['stores', 'services', 'i18n', 'theme', 'components', 'navigation', 'screens'],
  stores: ['i18n', 'theme', 'components', 'navigation', 'screens'],
  theme: ['storage', 'stores', 'services', 'components', 'navigation', 'screens'],
  i18n: ['storage', 'stores', 'services', 'components', 'navigation', 'screens'],
  components: ['storage', 'stores', 'navigation', 'screens'],
  services: ['stores', 'navigation', 'screens'],
};

const layerZones = Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
  target: `./src/${layer}`,
  from: forbiddenLayers.map((forbiddenLayer) => `./src/${forbiddenLayer}`),
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', '{src,dev,plugins,benchmark}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './benchmark'] },
            ...layerZones,
          ],
        },
      ],
      'no-restricted-imports': ['error', { name: 'expo/fetch', message: NETWORK_MESSAGE }],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        { name: 'crypto', message: HERMES_MESSAGE },
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_GLOBALS.map((property) => ({ property, message: NETWORK_MESSAGE })),
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
      ],
    },
  },
]);

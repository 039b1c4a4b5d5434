const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const APP_SOURCES = ['app/**/*.{ts,tsx}', 'App.tsx', 'index.ts'];
const TESTS = ['**/__tests__/**', 'test/**', 'e2e/**'];

/** Each directory of app/ and the other directories of app/ that it may import. */
const LAYER_IMPORTS = {
  domain: [],
  assets: [],
  'design-system': [],
  services: ['domain'],
  persistence: ['domain', 'services'],
  stores: ['domain', 'services', 'persistence'],
  hooks: ['domain', 'services', 'stores', 'design-system'],
  components: ['domain', 'services', 'stores', 'hooks', 'design-system', 'assets'],
};

const layerZones = Object.entries(LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./app/${layer}`,
  from: './app',
  except: [layer, ...allowedLayers].map((directory) => `./${directory}`),
}));

function restrictNames(names, message) {
  return names.map((name) => ({ name, message }));
}

const NETWORK_MESSAGE = 'The app makes no network calls.';
const HERMES_MESSAGE = 'Hermes does not implement this.';

module.exports = defineConfig([
  { ignores: ['dist/', 'ios/', 'android/', '.expo/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: APP_SOURCES,
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './app/screens', from: './app/persistence' },
            { target: ['./app', './App.tsx', './index.ts'], from: ['./dev', './test', './e2e'] },
            {
              target: ['./App.tsx', './app/!(services)/**', './app/services/*.ts'],
              from: './app/services/device',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...restrictNames(['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'], NETWORK_MESSAGE),
        ...restrictNames(
          ['window', 'document', 'navigator', 'localStorage'],
          'A phone has no DOM.',
        ),
        ...restrictNames(['global', 'globalThis', 'self'], 'It would bypass these restrictions.'),
        ...restrictNames(['Intl', 'crypto'], HERMES_MESSAGE),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
        ...['downloadFileAsync', 'createDownloadTask', 'createUploadTask', 'upload', 'openURL'].map(
          (property) => ({ property, message: NETWORK_MESSAGE }),
        ),
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'expo/fetch', message: NETWORK_MESSAGE },
            { name: 'react-native', importNames: ['Alert'], message: 'Use Dialog.' },
            ...restrictNames(
              ['date-fns', 'zod', '@expo/vector-icons', '@expo-google-fonts/inter'],
              'The package root bundles everything; import by path.',
            ),
          ],
          patterns: [{ group: ['**/design-system/*'], message: 'Import from design-system.' }],
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "Property[key.name='fontWeight']", message: 'Use a font family per weight.' },
        { selector: "Literal[value='web']", message: 'The app has no browser branches.' },
      ],
    },
  },
  {
    files: ['app/assets/symbolImages.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);

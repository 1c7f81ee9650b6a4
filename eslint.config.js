import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// A directory of src/ may import only from the directories after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'state',
  'data',
  'services',
  'domain',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: `Imports run in one direction: ${LAYERS.join(' > ')}.`,
}));

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'test-results/']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'App.js', 'src/**', 'server/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: '.',
              from: ['./dev', './test', './bench'],
              message: 'Production code must work with dev/, test/ and bench/ deleted.',
            },
          ],
        },
      ],
    },
  },
  { files: ['index.js', 'App.js', 'src/**'], rules: { 'no-console': 'error' } },
  {
    files: ['src/domain/*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\./|dayjs)', message: 'domain/ has no React and no I/O.' }] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Pass the time in as an argument.' },
      ],
    },
  },
  {
    files: ['**/*.cjs', '*.config.js', '{bench,scripts,server,test}/**', '**/__tests__/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/__tests__/**', 'test/**'],
    ignores: ['server/**', 'test/e2e/**'],
    languageOptions: { globals: globals.jest },
  },
]);

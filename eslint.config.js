import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';

// Each layer of the app may import only the layers after it.
const DATA_LAYERS = ['navigation', 'screens', 'hooks', 'store', 'services', 'utils', 'helpers'];
const VIEW_LAYERS = [
  'navigation',
  'screens',
  'components/organisms',
  'components/molecules',
  'components/atoms',
  'styles',
  'themes',
];

const inApp = (folder) => `./app/src/${folder}`;
const forbid = (targets, sources) => ({ target: targets.map(inApp), from: sources.map(inApp) });
const oneWay = (layers) =>
  layers.slice(1).map((layer, index) => forbid([layer], layers.slice(0, index + 1)));

const zones = [
  ...oneWay(DATA_LAYERS),
  ...oneWay(VIEW_LAYERS),
  forbid(['components', 'styles', 'themes'], ['hooks', 'store', 'services', 'utils']),
  forbid(['hooks', 'store', 'services', 'utils', 'helpers'], ['components', 'styles']),
  forbid(['navigation', 'screens'], ['store', 'services']),
  forbid(['data'], [...DATA_LAYERS, 'components']),
  { target: './app/src', from: './server' },
  { target: './server/src', from: './app' },
  { target: './domain', from: ['./app', './server'] },
];

const appFiles = ['app/**/*.{js,jsx}'];

export default [
  { ignores: ['server/web/', 'app/dist/', 'app/.expo/', 'data/', 'test-results/'] },
  js.configs.recommended,
  ...expo.filter((config) => !config.files).map((config) => ({ ...config, files: appFiles })),
  // Expo's configuration brings its own instance of this plugin for the app's files.
  { ignores: appFiles, plugins: { import: importPlugin } },
  {
    files: ['**/*.{js,jsx,cjs,mjs}'],
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { zones, basePath: import.meta.dirname }],
    },
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    ignores: ['app/src/**', 'domain/*.js', 'domain/schemas/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['app/test/**'], languageOptions: { globals: globals.jest } },
  { files: ['e2e/**', 'bench/**', 'scripts/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['domain/**'],
    ignores: ['domain/test/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['node:*', 'react', 'react-*'] }] },
  },
];

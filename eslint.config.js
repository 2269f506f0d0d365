import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// Imports run downward only: a layer may not import one that is listed before it.
const APP_LAYERS = [
  ['app'],
  ['src/screens'],
  ['src/components', 'src/hooks'],
  ['src/context'],
  ['src/api'],
  ['src/services'],
];
const SERVER_LAYERS = [
  ['routes', 'sockets', 'jobs', 'middleware'],
  ['controllers'],
  ['models', 'services'],
];

const upwardImports = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: layer.map((folder) => `${root}/${folder}`),
    from: layers
      .slice(0, index + 1)
      .flat()
      .map((folder) => `${root}/${folder}`),
  }));

export default defineConfig([
  globalIgnores(['mobile/dist', 'mobile/.expo', 'mobile/ios', 'mobile/android', 'test-results']),
  js.configs.recommended,
  { files: ['mobile/**/*.{js,jsx}'], extends: [expo] },
  {
    files: ['mobile/**/*.{js,jsx}'],
    settings: {
      // Without a type checker, import/named is what catches a wrong name from the rules package.
      'import/resolver': { node: { preserveSymlinks: false } },
    },
  },
  {
    files: ['mobile/tests/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  { files: ['mobile/*.js'], languageOptions: { globals: globals.node } },
  {
    ignores: ['mobile/**'],
    plugins: { import: importPlugin },
    languageOptions: { ecmaVersion: 'latest', globals: globals.nodeBuiltin },
    settings: { 'import/ignore': ['node_modules'] },
    rules: { 'import/no-unresolved': ['error', { ignore: ['^[^.]'] }] },
  },
  { files: ['server/moderator/**', 'e2e/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['**/*.{js,jsx}'],
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: 'mobile', from: 'server' },
            { target: 'server', from: 'mobile' },
            { target: 'rules', from: ['mobile', 'server'] },
            ...upwardImports('mobile', APP_LAYERS),
            ...upwardImports('server', SERVER_LAYERS),
          ],
        },
      ],
    },
  },
]);

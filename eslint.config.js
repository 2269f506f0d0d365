import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// Imports run downward only: a layer may not import one that is listed before it.
const APP_LAYERS = [
  ['app'],
  ['src/screens'],
  ['src/hooks'],
  ['src/components'],
  ['src/context'],
  ['src/api'],
  ['src/services'],
];
const SERVER_LAYERS = [
  ['routes', 'sockets', 'jobs', 'middleware'],
  ['controllers'],
  ['models', 'services'],
];

const FEATURES = [
  'accounts',
  'safety',
  'find',
  'requests',
  'chats',
  'calendar',
  'nearby',
  'shared',
];

const NO_BARE_DRIVER = {
  selector: 'MemberExpression[property.name=/^(collection|models?)$/]',
  message: 'Reach the database through a named query in server/models.',
};
const NO_OPERATORS = {
  selector: ':matches(Identifier[name=/^\\$/], Literal[value=/^\\$[a-z]/])',
  message: 'A query belongs in server/models, under a name that says what it asks.',
};
const NO_WORLD_IN_TRANSACTION = {
  selector: ':function[params.0.name=tx] Identifier[name=world]',
  message: '`world` reads outside the transaction. Use `tx`, or `tx.afterCommit`.',
};
const NO_RIDER_WRITES = {
  selector: 'CallExpression[callee.property.name=/^(insert|update|replace|delete|bulkWrite)/]',
  message:
    'Riders, marks, trips and requests are written through riderWrites, which keeps Find current.',
};

const NO_SPELLED_KEYS = {
  selector:
    ':matches(CallExpression[callee.name=invalidate], Property[key.name=/^(invalidates|queryKey)$/]) ArrayExpression > Literal',
  message: 'Import the query key from its resource in api/.',
};

const forbid = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-syntax': ['error', ...patterns] },
});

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
            { target: 'mobile/src/components', from: 'mobile/src/api' },
            { target: 'rules', from: ['mobile', 'server'] },
            ...upwardImports('mobile', APP_LAYERS),
            ...upwardImports('server', SERVER_LAYERS),
            ...upwardImports(
              'server/controllers',
              FEATURES.map((feature) => [feature]),
            ),
          ],
        },
      ],
    },
  },
  forbid(['server/controllers/**'], NO_BARE_DRIVER, NO_OPERATORS, NO_WORLD_IN_TRANSACTION),
  forbid(
    ['server/{routes,jobs,middleware,commands}/**', 'server/models/!(index|table|jointReads).js'],
    NO_BARE_DRIVER,
  ),
  forbid(['mobile/src/{screens,hooks,context}/**'], NO_SPELLED_KEYS),
  {
    files: ['mobile/{app,src}/**'],
    ignores: ['mobile/src/services/navigation.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['@react-navigation/*'], message: 'Use services/navigation.' }] },
      ],
    },
  },
  forbid(['server/models/{user,calendar,request}.js'], NO_BARE_DRIVER, NO_RIDER_WRITES),
]);

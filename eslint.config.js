const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const APP_FILES = ['App.js', 'index.js', 'src/**/*.{js,jsx}'];
const USER_INTERFACE_DIRECTORIES = ['./src/components', './src/navigation', './src/screens'];

const DOM_GLOBALS = [
  'alert',
  'confirm',
  'document',
  'history',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];
// The browser defines these, so a forgotten declaration would fail on the phone only.
const AMBIGUOUS_DOM_GLOBALS = [
  'close',
  'event',
  'length',
  'name',
  'open',
  'print',
  'screen',
  'status',
  'top',
];

const UNAVAILABLE_GLOBALS = [
  ...[...DOM_GLOBALS, ...AMBIGUOUS_DOM_GLOBALS].map((name) => ({
    name,
    message: 'The phone has no DOM.',
  })),
  { name: 'crypto', message: 'Hermes has no global crypto. Use expo-crypto.' },
];
const NETWORK_GLOBALS = ['fetch', 'WebSocket', 'XMLHttpRequest'].map((name) => ({
  name,
  message: 'Use an API module, or the network adapter.',
}));

const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Iterator' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
].map((entry) => ({ ...entry, message: 'Hermes lacks it. Use lodash or a translation key.' }));

const IMPORT_ZONES = [
  {
    target: ['./App.js', './index.js', './src'],
    from: ['./dev', './e2e', './tests'],
    message: 'The release must work without development tooling.',
  },
  {
    target: ['./App.js', './src/!(adapters)/**'],
    from: './src/adapters',
    message: 'Only the entries import device adapters. App receives them as a prop.',
  },
  {
    target: USER_INTERFACE_DIRECTORIES,
    from: './src/services/api',
    message: 'Data flows screen → hook → API module. Call a hook.',
  },
  {
    target: './src/!(components|navigation|screens)/**',
    from: ['./src/components', './src/screens'],
    message: 'Only the user interface imports components.',
  },
  {
    target: './src/components',
    from: './src/screens',
    message: 'A shared component must not depend on a screen.',
  },
  {
    target: './src/!(components|hooks|navigation|screens)/**',
    from: './src/hooks',
    message: 'Hooks import services and stores, never the reverse.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'server', 'src/services/api/schema.d.ts']),
  expoConfig,
  // No type checker verifies that an imported name exists.
  { rules: { 'import/default': 'error', 'import/named': 'error' } },
  // big.js documents `import Big from 'big.js'`, and also exports `Big` by name.
  { rules: { 'import/no-named-as-default': 'off' } },
  {
    files: APP_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-console': 'error',
      'no-restricted-globals': ['error', ...UNAVAILABLE_GLOBALS, ...NETWORK_GLOBALS],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES,
        {
          object: 'Intl',
          property: 'NumberFormat',
          message: 'Its output varies by phone, and it converts decimal strings to doubles.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(entries|keys|values)$/][property.name!="next"]',
          message: 'Hermes lacks iterator helpers. Spread the iterator into an array first.',
        },
      ],
    },
  },
  {
    files: ['src/adapters/network.js'],
    rules: { 'no-restricted-globals': ['error', ...UNAVAILABLE_GLOBALS] },
  },
  {
    files: ['*.config.js', '{benchmarks,dev,e2e,scripts,tests}/**/*.{js,jsx}'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: ['{benchmarks,tests}/**/*.{js,jsx}'],
    languageOptions: {
      globals: Object.fromEntries(
        [
          'afterAll',
          'afterEach',
          'beforeAll',
          'beforeEach',
          'describe',
          'expect',
          'it',
          'jest',
          'test',
        ].map((name) => [name, 'readonly']),
      ),
    },
  },
]);

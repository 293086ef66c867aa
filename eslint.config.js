const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const APP_LAYERS = ['theme', 'state', 'ui', 'app'];
const APP_ROOTS = ['index.tsx', 'App.tsx'];
const TOOLING = ['dev', 'tests', 'bench', 'scripts'];

// A folder may import only those before it, so the server's features cannot form a cycle.
const SERVER_LAYERS = [
  'formats',
  'platform',
  'providers',
  'accounts',
  'terrain',
  'places',
  'models',
  'stations',
  'forecast',
  'accuracy',
  'maps',
  'radar',
  'storms',
  'alerts',
  'history',
  'query',
  'translate',
  'outdoors',
  'operations',
].map((folder) => `server/${folder}`);

const forbid = (target, from) => ({
  target: target.map((path) => `./${path}`),
  from: from.map((path) => `./${path}`),
});
const oneWay = (layers) =>
  layers.slice(0, -1).map((layer, i) => forbid([layer], layers.slice(i + 1)));
const banPackages = (files, regex, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
});

module.exports = defineConfig([
  { ignores: ['dist/', '.cache/', '**/.expo/'] },
  expo,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            forbid(['core'], [...APP_LAYERS, 'server']),
            forbid(['theme'], ['core']),
            forbid([...APP_LAYERS, ...APP_ROOTS], ['server']),
            forbid(['server'], APP_LAYERS),
            forbid([...APP_LAYERS, ...APP_ROOTS, 'core', 'server'], TOOLING),
            forbid(['scripts'], ['dev']),
            ...oneWay(APP_LAYERS),
            ...oneWay(SERVER_LAYERS),
          ],
        },
      ],
      // The compiler checks these, without parsing every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['{app,ui,state,core,server}/**/*.{ts,tsx}'],
    ignores: ['core/clock.ts'],
    rules: {
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Entry points choose.' }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Take the time from the clock that was handed in.',
        },
      ],
    },
  },
  {
    // These rules guard Metro's inlining of settings, which code run by Node does not go through.
    files: ['{server,dev/server,tests,bench,scripts}/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    // Metro finds an asset only through `require`.
    files: ['assets/basemap/index.ts'],
    rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.bin$'] }] },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  banPackages(['core/**'], '^(react|expo|@expo|node:)', 'core/ runs in the app and the server.'),
  banPackages(['server/formats/**'], '^(pg|express|node:(fs|http|net))', 'Decoders do no I/O.'),
  banPackages(['server/providers/**'], '^pg$|platform/database', 'Providers hold no SQL.'),
]);

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js'];

// A layer may import only the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['sync'],
  ['services'],
  ['theme', 'locales'],
].map((names) => names.map((name) => `./src/${name}`));

const IMPORT_ZONES = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: ['./src/App.js', ...LAYERS.slice(0, index).flat()],
    message: 'Imports inside src/ point one way: see LAYERS in eslint.config.js.',
  })),
  { target: ['./src', './domain'], from: './functions' },
  { target: ['./functions', './domain'], from: './src' },
  {
    target: ['./index.js', './src', './domain', './functions'],
    from: ['./dev', './test', './bench', './scripts'],
    message: 'Shipped code cannot import development code.',
  },
];

const FIREBASE_IMPORTS = {
  regex: '^@?firebase($|[/-])',
  message: 'In the app, only src/services imports Firebase.',
};

const PLATFORM_IMPORTS = {
  regex: '^(@?react|@?expo|node:)',
  message: 'domain/ runs in the app and on the server: it has no React and no I/O.',
};

// Node and Chromium have these APIs, so no test would reveal that Hermes lacks them.
const HERMES_MESSAGE = 'Hermes does not implement it reliably.';

const HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...[
    'Segmenter',
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'Locale',
    'DisplayNames',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const ITERATOR_HELPERS = {
  selector:
    'MemberExpression[property.name=/^(map|filter|flatMap|forEach|reduce|some|every|find|take|drop|toArray)$/]' +
    '[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]',
  message: 'Hermes has no iterator helpers: spread the iterator into an array first.',
};

const CLOCK_READS = {
  selector:
    "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
  message: 'domain/ does not read the clock: take `now` as a parameter.',
};

const DEV_FLAG = { name: '__DEV__', message: 'Pass development behavior in from dev/index.js.' };

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'android/',
    'ios/',
    'coverage/',
    'functions/lib/',
    'bench/out/',
    'dev/.data/',
    'test/.output/',
  ]),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    // Parsing dependencies for their exports takes most of the lint time.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'max-lines': ['error', 250],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['*.config.{js,mjs}', '**/*.cjs', '{bench,dev,functions,plugins,scripts,test}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: [...TEST_FILES, 'test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['index.js', '{src,domain,functions}/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-restricted-globals': ['error', DEV_FLAG],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [FIREBASE_IMPORTS] }] },
  },
  {
    files: ['{src,domain}/**'],
    ignores: [...TEST_FILES, '**/*.web.js'],
    rules: {
      'no-restricted-globals': [
        'error',
        DEV_FLAG,
        ...['crypto', 'document', 'localStorage', 'indexedDB'].map((name) => ({
          name,
          message: 'Phones do not have it: use it in a .web.js file only.',
        })),
      ],
      'no-restricted-properties': ['error', ...HERMES_PROPERTIES],
      'no-restricted-syntax': ['error', ITERATOR_HELPERS],
    },
  },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [FIREBASE_IMPORTS, PLATFORM_IMPORTS] }],
      'no-restricted-syntax': ['error', ITERATOR_HELPERS, CLOCK_READS],
    },
  },
]);

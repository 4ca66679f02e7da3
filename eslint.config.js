const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');
const nativeAriaRule = require('./dev/lint/nativeAriaRule');

/** A layer may import only the layers after it. */
const LAYERS = [
  'navigations',
  'screens',
  'components',
  'hooks',
  'context',
  'store',
  'reducers',
  'api',
  'services',
];
/** These run in Node in the integration tests. */
const PLATFORM_FREE_LAYERS = ['store', 'reducers', 'api'];
const TOOLING_DIRECTORIES = ['./dev', './benchmarks', './__tests__'];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: toSourcePaths(LAYERS.slice(0, index + 1)),
  })),
  {
    target: toSourcePaths(['constants', 'i18n', 'theme', 'types', 'utils']),
    from: toSourcePaths(LAYERS.slice(0, LAYERS.indexOf('api'))),
  },
  {
    target: ['./src', './config', './App.tsx', './index.ts'],
    from: ['./functions', ...TOOLING_DIRECTORIES],
  },
  { target: './functions', from: ['./src', ...TOOLING_DIRECTORIES] },
  { target: './domain', from: ['./src', './functions', ...TOOLING_DIRECTORIES] },
];

const FIREBASE_IMPORTS = {
  regex: '^@?firebase',
  message: 'Only src/api and src/services use Firebase.',
};
const PLATFORM_IMPORTS = {
  regex: '^@?(react-native|expo)',
  message: 'This layer also runs in Node.',
};
const DOMAIN_PATH_IMPORTS = { regex: '/domain/src', message: 'Import from @clubroom/domain.' };
const TOOLKIT_BARREL_IMPORTS = {
  regex: '^es-toolkit(/[^/]+)?$',
  message: 'Import one function, as in es-toolkit/array/chunk: Metro bundles the whole index.',
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [DOMAIN_PATH_IMPORTS, ...patterns] }] },
  };
}

function restrictAppImports(files, patterns) {
  return restrictImports(files, [TOOLKIT_BARREL_IMPORTS, ...patterns]);
}

/** Node and Chromium have these, and the bundle test runs only part of the code. */
const APIS_MISSING_ON_PHONES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'AbortSignal', property: 'abort' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'RegExp', property: 'escape' },
  { object: 'signal', property: 'reason' },
  { object: 'crypto' },
  { object: 'Iterator' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((api) => ({ ...api, message: 'Hermes and React Native lack it.' }));

const TEXT_PROPS =
  'aria-label|accessibilityLabel|accessibilityHint|label|title|subtitle|message|placeholder|hint|description';

module.exports = defineConfig(
  globalIgnores([
    '**/.expo',
    '**/lib',
    '.cache',
    'android',
    'assets',
    'dist',
    'ios',
    'test-results',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      // These parse every imported package, to report what the compiler reports.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**'],
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true, allowNullish: false, allowAny: false },
      ],
    },
  },
  {
    files: ['src/**', 'functions/src/**', 'App.tsx'],
    rules: {
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Inject it from dev/.' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            'JSXText[value=/\\S/]',
            ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=/[a-z]/i]',
            `JSXAttribute[name.name=/^(${TEXT_PROPS})$/] > Literal[value=/\\S/]`,
          ].join(', '),
          message: 'Move text that members read to src/i18n.',
        },
      ],
    },
  },
  {
    files: ['src/**', 'domain/**', 'App.tsx', 'index.ts'],
    rules: { 'no-restricted-properties': ['error', ...APIS_MISSING_ON_PHONES] },
  },
  {
    files: ['src/**', 'App.tsx'],
    plugins: { clubroom: { rules: { 'native-aria': nativeAriaRule } } },
    rules: { 'clubroom/native-aria': 'error' },
  },
  restrictImports(['functions/src/**'], []),
  restrictAppImports(['src/**'], [FIREBASE_IMPORTS]),
  restrictAppImports([`src/{${PLATFORM_FREE_LAYERS}}/**`], [FIREBASE_IMPORTS, PLATFORM_IMPORTS]),
  restrictAppImports(
    ['domain/**'],
    [FIREBASE_IMPORTS, { regex: '^@?(react|expo)', message: 'The functions also use the domain.' }],
  ),
  restrictAppImports(['src/api/**'], [PLATFORM_IMPORTS]),
  restrictAppImports(['src/services/**'], []),
  {
    files: ['__tests__/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name=/^(describe|it|test)$/][property.name=/^(only|skip|todo|fixme)$/]',
          message: 'Every test runs.',
        },
        {
          selector: 'MemberExpression[property.name="waitForTimeout"]',
          message: 'Wait on a condition.',
        },
      ],
    },
  },
);

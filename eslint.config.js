const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** App layers from top to bottom. A layer imports only from those below it. */
const APP_LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['services'],
  ['config', 'i18n', 'utils', 'modules'],
];
const APP_DIRECTORIES = APP_LAYERS.flat();
const APP_FILES = [`{${APP_DIRECTORIES.join(',')}}/**/*.{ts,tsx}`];

const importZones = [
  {
    target: [...APP_DIRECTORIES, 'contract', 'server', 'index.tsx', 'Root.tsx'],
    from: ['dev', 'test', 'bench'],
  },
  { target: APP_DIRECTORIES, from: 'server' },
  { target: ['server', 'contract'], from: APP_DIRECTORIES },
  {
    target: ['app', 'components'],
    from: 'services',
    message: 'Routes and components reach services through hooks.',
  },
  { target: ['components/ui', 'components/layout'], from: 'components', except: ['./ui', './layout'] },
  ...APP_LAYERS.slice(1).map((target, index) => ({ target, from: APP_LAYERS.slice(0, index + 1).flat() })),
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', '.data/', 'test-results/']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'bench/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: APP_FILES,
    ignores: ['config/tokens.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/#[0-9a-fA-F]{3,8}\\b|rgba?\\(/]',
          message: 'Colours come from config/tokens.ts.',
        },
        {
          selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
          message: 'NativeWind drops style functions on native; use className.',
        },
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: ['components/{ui,layout}/**', 'config/paper-theme.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react-native-paper', message: 'Use the wrappers in components/ui.' },
      ],
    },
  },
  {
    files: ['contract/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(?!\\.|zod$|date-fns)', message: 'contract/ imports only zod and date-fns.' },
          ],
        },
      ],
    },
  },
  {
    files: ['server/features/*/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^\\.\\./[^./]+/', message: 'Import another feature through its index.' }] },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
]);

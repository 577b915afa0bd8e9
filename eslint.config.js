const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const appFiles = ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'];
const testFiles = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

const hermesMessage = 'Hermes does not implement this API, although Node and browsers do.';
const missingHermesApis = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...[
    'DisplayNames',
    'ListFormat',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
];

module.exports = defineConfig(
  globalIgnores(['.cache', '**/.expo', 'dist', 'screenshots', 'server', 'src/api/generated']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // tsc reports the same errors, and these rules parse every imported package a second time.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': 'error',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: testFiles,
    extends: [typescriptEslint.configs.recommended],
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', 'lucide-react-native/icons'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import lucide-react-native/icons/<name>; the index adds 2 MB to a bundle.',
          })),
        },
      ],
    },
  },
  {
    files: appFiles,
    ignores: testFiles,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'Buffer', 'document', 'localStorage', 'window'],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^[./]+/(dev|e2e)/', message: 'The app must build without dev/ and e2e/.' },
            { regex: '^node:', message: "Node's modules do not exist on a phone." },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...missingHermesApis.map((api) => ({ ...api, message: hermesMessage })),
      ],
    },
  },
  {
    files: ['e2e/support/*.ts'],
    // A Playwright fixture must destructure its first parameter, and its `use` is no React hook.
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['dev/jest/*.js'],
    languageOptions: { globals: { beforeEach: 'readonly', jest: 'readonly' } },
  },
);

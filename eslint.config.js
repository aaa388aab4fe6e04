const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const buildSourcePaths = (names) => names.map((name) => `./src/${name}`);

// Each zone forbids the files in `target` to import from `from`.
const IMPORT_ZONES = [
  { target: ['./src', './index.ts'], from: './dev' },
  { target: './src/!(infrastructure){,/**}', from: './src/infrastructure' },
  { target: './src/!(routes|App.tsx){,/**}', from: './src/routes' },
  { target: './src/!(routes|pages){,/**}', from: './src/pages' },
  { target: buildSourcePaths(['api', 'redux', 'services', 'hooks']), from: './src/components' },
  {
    target: buildSourcePaths(['domain', 'theme']),
    from: buildSourcePaths(['api', 'components', 'hooks', 'redux', 'services']),
  },
  ...readdirSync('src/pages').map((page) => ({
    target: `./src/pages/${page}`,
    from: './src/pages',
    except: [`./${page}`],
  })),
];

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'src/api/generated*.ts']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // An async function without await is the plain way to implement an asynchronous interface.
      '@typescript-eslint/require-await': 'off',
      curly: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      // The TypeScript compiler performs these checks, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    files: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
]);

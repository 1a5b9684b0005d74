import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const SOURCE = [
  '{core,server,dev}/src/**/*.ts',
  '{scripts,bench}/**/*.ts',
  'mobile/*.ts',
  'mobile/{app,components,lib,stores}/**/*.{ts,tsx}',
];
const TESTS = ['{core,server,dev,mobile}/test/**/*.{ts,tsx}', 'e2e/**/*.ts'];

/** ESLint takes each plugin once, and Expo's config brings its own handle on this one. */
const expoRules = expo.map(({ plugins = {}, ...config }) => ({
  ...config,
  plugins: Object.fromEntries(
    Object.entries(plugins).filter(([name]) => name !== '@typescript-eslint'),
  ),
}));

const keptApartFrom = (...folders) => ({
  'no-restricted-imports': [
    'error',
    { patterns: folders.flatMap((folder) => [`@food/${folder}`, `**/../${folder}/**`]) },
  ],
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'test-results', 'mobile/{ios,android}']),
  { plugins: { '@typescript-eslint': typescript.plugin } },
  {
    files: ['mobile/**/*.{js,ts,tsx}'],
    extends: [expoRules],
    rules: {
      // TypeScript checks these, and far sooner.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      ...keptApartFrom('server', 'dev'),
    },
    settings: { 'import/resolver': { node: true, typescript: { project: 'mobile' } } },
  },
  {
    files: ['mobile/*.js', 'mobile/test/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
    rules: { 'no-undef': 'off' },
  },
  // Node reads this file, so nothing in it waits for Metro to fill in a variable.
  { files: ['mobile/app.config.ts'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  { files: ['server/src/**/*.ts'], rules: keptApartFrom('mobile', 'dev') },
  {
    files: SOURCE,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true, ignoreVoidReturningFunctions: true },
      ],
      // A platform's twin keeps the asynchronous shape of the module that it stands for.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['mobile/{app,components,lib,stores}/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { name: 'zod', allowTypeImports: true, message: 'Take z from @food/core.' },
      ],
    },
  },
  { files: TESTS, extends: [typescript.configs.recommended] },
  {
    files: [...SOURCE, ...TESTS],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  { files: ['mobile/test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);

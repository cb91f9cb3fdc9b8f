import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.*', 'test/**'];

const standIns = {
  regex: '^(\\.\\./)+(dev|test|bench)/|^@mileage/dev-',
  message: 'Product code never imports dev or test code. Entry points hand stand-ins in.',
};

/** Keeps the source under `folder` from importing stand-ins or anything that matches `regex`. */
const forbidImports = (folder, regex, message) => ({
  files: [`${folder}/**/*.{ts,tsx}`],
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns: [standIns, { regex, message }] }] },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'test-results', 'playwright-report']),
  js.configs.recommended,
  tseslint.configs.recommended,
  { languageOptions: { globals: globals.node } },
  {
    files: ['**/*.cjs', '{apps,dev}/mobile/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{packages,apps}/*/src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    ignores: tests,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      eqeqeq: ['error', 'smart'],
    },
  },
  { files: ['{apps,dev}/mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/mobile/src/**/*.tsx'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXText[value=/[a-z]{2}/]:not([value=/Mileage Bookkeeping/]), JSXAttribute[name.name=/^(title|label|message|detail|hint|placeholder|aria-label|spokenLabel)$/] > Literal[value=/^[A-Z][a-z]/]',
          message: 'Write words in a Lingui macro, so that they are translated.',
        },
      ],
    },
  },
  // Playwright reads a fixture's needs from its pattern, so one with none has an empty pattern.
  {
    files: ['test/e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  forbidImports('apps/mobile', '^@mileage/server', 'The apps share code only through core.'),
  forbidImports('apps/server', '^@mileage/mobile', 'The apps share code only through core.'),
  forbidImports(
    'packages/core',
    '^(node:|react|expo|@mileage/)',
    'Core has no React, Node or I/O.',
  ),
  {
    files: ['packages/core/**/*.ts'],
    ignores: tests,
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'process', 'setTimeout', 'setInterval'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now'], MemberExpression[object.name='Math'][property.name='random']",
          message: 'Core is pure: take the time, or a random value, as an argument.',
        },
      ],
    },
  },
);

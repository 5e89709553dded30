import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import * as house from './scripts/lint/house-rules.js';

const TESTS = ['**/__tests__/**'];
const WEB_TWINS = ['**/*.web.{ts,tsx}'];

// A later block replaces a rule's options, so each block names all that holds in it.
const banImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});
const banGlobals = (...lists) => ({ 'no-restricted-globals': ['error', ...lists.flat()] });
const banSyntax = (...lists) => ({ 'no-restricted-syntax': ['error', ...lists.flat()] });
const inApp = [house.notFromServer, house.contractByName, house.noWholeLibraries];

export default defineConfig(
  globalIgnores(['dist', 'data', '.cache', 'test-results', 'app/{android,ios,vendor}']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_$', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['app/*.js', 'app/jest/*.js'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Playwright reads a fixture's needs from its first parameter's pattern, even an empty one.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  {
    files: ['{contract,server,app}/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: banSyntax(house.noInferredReturns),
  },

  { files: ['server/src/**/*.ts'], rules: banImports(house.notFromApp, house.contractByName) },
  {
    files: ['contract/src/**/*.ts'],
    ignores: TESTS,
    rules: {
      ...banImports(
        house.notFromApp,
        house.notFromServer,
        house.noInputOutput,
        house.noWholeLibraries,
      ),
      ...banGlobals(house.notOnPhones, house.noHttpGlobals),
    },
  },
  {
    files: ['{contract,app}/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, ...WEB_TWINS],
    rules: { 'no-restricted-properties': ['error', ...house.notInHermes] },
  },

  {
    files: ['app/{src,web}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      ...banImports(...inApp, house.noHttpLibrary),
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'app/src/theme/**'],
    rules: {
      ...banSyntax(house.noInferredReturns, house.noColourLiterals, house.noLiteralWording),
      ...banGlobals(house.notOnPhones, house.noHttpGlobals),
    },
  },
  { files: WEB_TWINS, rules: banGlobals(house.noHttpGlobals) },
  {
    files: ['app/src/components/design-system/**/*.{ts,tsx}'],
    rules: banImports(...inApp, house.noHttpLibrary, house.noScreens),
  },
  { files: ['app/src/services/**/*.{ts,tsx}'], rules: banImports(...inApp, house.noScreens) },
  {
    files: ['app/src/services/**/*.{ts,tsx}'],
    ignores: [...TESTS, ...WEB_TWINS],
    rules: banGlobals(house.notOnPhones),
  },
  { files: ['app/src/services/**/*.web.{ts,tsx}'], rules: { 'no-restricted-globals': 'off' } },
);

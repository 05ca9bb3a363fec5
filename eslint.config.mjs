import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.*', '**/*.perf-test.*', 'test/**', 'e2e/**'];

/** A layer may import only the layers after it. */
const LAYERS = ['src/app', 'src/screens', 'src/widgets', 'src/features', 'src/shared'];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer) => ({
    target: layer,
    from: LAYERS.slice(0, LAYERS.indexOf(layer)),
    message: 'Imports run one way: app, screens, widgets, features, shared.',
  })),
  { target: LAYERS, from: 'src/native', message: 'Only entry points import src/native.' },
  {
    target: ['src', 'index.js'],
    from: ['dev', 'test', 'e2e'],
    message: 'Release code must not import development or test code.',
  },
];

const DOM_GLOBALS = [
  'alert',
  'confirm',
  'document',
  'DOMParser',
  'history',
  'indexedDB',
  'localStorage',
  'location',
  'matchMedia',
  'navigator',
  'sessionStorage',
  'window',
];

const COLOR_PATTERN = String.raw`/^(#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$|(rgb|hsl)a?\(|(white|black)$)/i`;

export default defineConfig(
  globalIgnores([
    'android',
    'build',
    'coverage',
    'ios',
    'server',
    'vendor',
    'src/shared/api/generated',
  ]),
  js.configs.recommended,
  {
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] }),
      ],
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          named: true,
          'newlines-between': 'always',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^lucide-react-native(/icons)?$',
              allowTypeImports: true,
              message: 'Metro bundles the whole barrel. Import lucide-react-native/icons/<name>.',
            },
            {
              regex: '^date-fns(/locale)?$',
              allowTypeImports: true,
              message: 'Metro bundles the whole barrel. Import date-fns/<name>.',
            },
          ],
        },
      ],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}', 'index.js', 'dev/index.js'],
    extends: [tseslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['*.config.js', '**/*.mjs'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...DOM_GLOBALS.map((name) => ({ name, message: 'React Native has no DOM.' })),
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/shared/tokens/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
          message: 'Colour literals belong in src/shared/tokens.',
        },
      ],
    },
  },
);

import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescriptEslint from 'typescript-eslint';
import { dependencyRules } from './lint/dependencies.mjs';
import { phoneRuntimeRules } from './lint/phoneRuntime.mjs';

const TEST_FILES = ['**/__tests__/**', 'test/**', 'playwright.config.ts', 'vitest.config.ts'];

export default defineConfig(
  globalIgnores([
    '**/generated/',
    '**/dist/',
    '**/.expo/',
    '**/.cache/',
    'mobile/{android,ios}/',
    'test-results/',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import/internal-regex': '^app/',
      'import/resolver': { typescript: { project: './tsconfig.json' } },
    },
    // The type checker covers these, without parsing every imported package again.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          'newlines-between': 'never',
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: 'app/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: mergeRules(typescriptEslint.configs.recommended) },
  {
    name: 'source',
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: {
        project: ['./mobile/tsconfig.json', './dev/tsconfig.json', './tsconfig.node.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  dependencyRules,
  phoneRuntimeRules,
);

/** Takes the rules of a preset without its plugin, which the Expo preset has already registered. */
function mergeRules(configs) {
  return Object.assign({}, ...configs.map((config) => config.rules));
}

const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];

const mayNotImport = (files, regex, message) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
});

module.exports = defineConfig([
  { ignores: ['.expo', '.local', 'dist', 'test-results', 'expo-env.d.ts', '**/database-types.ts'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescript.configs.strict.at(-1).rules,
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-empty': 'error',
      // The type checkers resolve imports, Deno's included.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  mayNotImport(['components/**'], '^@/app/', 'Components do not know about routes.'),
  mayNotImport(['lib/**', 'store/**'], '^@/(app|components)/', 'lib and store hold no views.'),
  mayNotImport(
    ['supabase/functions/_shared/study/**'],
    '^(?!\\./|zod/mini$)',
    'The study rules import only each other and the schema library.',
  ),
  {
    files: ['supabase/functions/_shared/study/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'localStorage', 'Deno', 'performance'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Time is a parameter of the study rules.',
        },
      ],
    },
  },
]);

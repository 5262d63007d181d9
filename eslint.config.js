import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/__tests__/**', '**/__mocks__/**', 'e2e/**', 'testing/**', 'app/testing/**'];
const JOURNALLED =
  'hazards|rectifications|formerPlaces|evidence|promisedFiles|tasks|teamInspections|alarms|alerts';

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '.cache/',
    'data*/',
    'test-results/',
    'playwright-report/',
    'app/{.expo,android,ios}/',
    'app/expo-env.d.ts',
  ]),
  js.configs.recommended,
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  { ignores: ['app/**', 'domain/**'], languageOptions: { globals: globals.node } },
  {
    files: ['app/**/*.{js,cjs,mjs,ts,tsx}'],
    extends: [expo],
    rules: {
      // tsc checks imports already, and these rules parse every imported package again to do so.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // A zod schema and its type share a name.
      '@typescript-eslint/no-redeclare': 'off',
      'react/jsx-no-leaked-render': ['error', { validStrategies: ['ternary', 'coerce'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector: "CallExpression[callee.property.name='invalidateQueries'][arguments.length=0]",
          message: 'Call refreshAfterWrite(): this alone keeps a stale first answer.',
        },
      ],
      'no-restricted-imports': [
        'error',
        ...['lucide-react-native', 'date-fns'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import the one module that you need: Metro bundles the whole package root.',
        })),
      ],
    },
  },
  {
    files: ['app/**/*.{js,cjs,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      eqeqeq: ['error', 'smart'],
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // How a feature gives one payload to all the events of one kind of thing.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['{server,e2e,testing,bench}/**/*.ts'],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['server/**/*.ts'],
    ignores: [...TESTS, '**/migrations/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `CallExpression[callee.property.name=/^(insertInto|updateTable|deleteFrom)$/][arguments.0.value=/^(${JOURNALLED})\\b/]`,
          message: 'Write through commit(): a change that skips the journal reads as a forgery.',
        },
        {
          selector: `CallExpression[callee.object.name='JSON'][callee.property.name='parse'][arguments.0.type='MemberExpression']`,
          message: 'Declare the column as Json<T>, and read it with fromJson().',
        },
      ],
    },
  },
  {
    files: TESTS.map((pattern) => [pattern, '**/*.{ts,tsx}']),
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // jest.mock factories run before imports, and Playwright reads fixtures from the pattern.
      '@typescript-eslint/no-require-imports': 'off',
      'no-empty-pattern': 'off',
    },
  },
);

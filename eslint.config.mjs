import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**'];

const DEV_AND_TEST_IMPORTS = {
  regex: '(^|/)(dev|test)/',
  message: 'Production source must not import dev/ or test/.',
};
const ADAPTER_IMPORTS = {
  regex: '(^|/)adapters/',
  message: 'Only entry points import adapters/. Depend on the interface.',
};

/** Restricts the imports of `files` to respect the layering in docs/architecture.md. */
function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_AND_TEST_IMPORTS, ...patterns] }] },
  };
}

function restrictLayer(layers, forbiddenLayers, extraPatterns = []) {
  const upwardImports = {
    regex: `^(@/|(\\.\\./)+)(${forbiddenLayers.join('|')})/`,
    message: `${layers.join(', ')} must not import ${forbiddenLayers.join(', ')}.`,
  };
  const files = layers.map((layer) => `apps/mobile/src/${layer}/**`);
  return restrictImports(files, [ADAPTER_IMPORTS, upwardImports, ...extraPatterns]);
}

const HERMES_MESSAGE = 'Hermes does not implement this.';
const HERMES_PROPERTIES = [
  ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));
const HERMES_SYNTAX = [
  { selector: 'Literal[regex.flags=/v/]', message: `Regex flag v: ${HERMES_MESSAGE}` },
  {
    selector:
      'MemberExpression[property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]' +
      '[object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([object.callee.object.name="Object"])',
    message: `Iterator helpers: ${HERMES_MESSAGE}`,
  },
];
const SYSTEM_CLOCK_SYNTAX = [
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'CallExpression[callee.object.name="Date"][callee.property.name="now"]',
].map((selector) => ({ selector, message: 'Read the time from the Clock service.' }));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.data/', 'screenshots/']),
  { files: ['apps/mobile/**'], extends: [expoConfig], rules: { 'import/no-unresolved': 'off' } },
  { ignores: ['apps/mobile/**'], extends: [typescriptEslint.configs.strict] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // The type checker verifies imports; these rules would parse every dependency again.
    files: ['apps/mobile/**'],
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  {
    files: ['apps/mobile/src/**', 'apps/mobile/index.tsx', 'packages/shared/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'crypto', 'document', 'localStorage', 'window'],
      'no-restricted-properties': ['error', ...HERMES_PROPERTIES],
      'no-restricted-syntax': ['error', ...HERMES_SYNTAX, ...SYSTEM_CLOCK_SYNTAX],
    },
  },
  { files: ['apps/mobile/src/adapters/**'], rules: { 'no-restricted-syntax': ['error', ...HERMES_SYNTAX] } },
  restrictImports(['apps/mobile/index.tsx', 'apps/mobile/src/**', 'services/api/src/**'], []),
  restrictImports(
    ['apps/mobile/src/**', 'services/api/src/**'],
    [ADAPTER_IMPORTS],
    ['**/adapters/**', 'services/api/src/main.ts', 'services/api/src/admin/main.ts'],
  ),
  restrictLayer(['components'], ['screens']),
  restrictLayer(['hooks'], ['screens', 'components']),
  restrictLayer(['stores'], ['screens', 'components', 'hooks']),
  restrictLayer(['storage', 'sync', 'api'], ['screens', 'components', 'hooks', 'stores']),
  restrictLayer(
    ['domain'],
    ['screens', 'components', 'hooks', 'stores', 'storage', 'sync', 'api', 'services'],
    [{ regex: '^(react|expo|zustand)', message: 'domain/ holds pure functions.' }],
  ),
);

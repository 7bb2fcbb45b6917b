const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const TESTS = '**/__tests__/**';

const standIns = { group: ['@test/*', '**/test/*', '**/dev/*'], message: 'Stand-ins are handed in by a dev entry.' };
const react = { group: ['react', 'react-i18next', '@/hooks/*', '@/screens/*'], message: 'This layer has no React.' };
const platform = {
  regex: '^(@?expo|@?react-native|@/(?!domain/|data/))',
  message: 'Rules are pure: no device, no database, no interface.',
};

function forbidImports(files, ...patterns) {
  return { files, ignores: [TESTS], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/public', 'test-results']),
  expo,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/require-await': 'off',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
        },
      ],
      // The compiler checks these, and far faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/internal-regex': '^@(contract|test)?/' },
  },
  {
    files: ['src/**', 'contract/**'],
    rules: { 'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it.' }] },
  },
  forbidImports(['*.ts', '*.tsx', 'src/**'], standIns),
  forbidImports(['src/screens/**', 'src/components/**'], standIns, { group: ['@/db/*'], message: 'Use a hook.' }),
  forbidImports(['src/db/**', 'src/services/*/**'], standIns, react),
  forbidImports(['server/**'], standIns, {
    group: ['@/*', '../../../*'],
    message: 'The server shares only contract/.',
  }),
  forbidImports(['src/domain/**', 'contract/**'], standIns, react, platform),
);

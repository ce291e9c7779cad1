const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer may import only the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'store', 'services', 'i18n', 'theme', 'utils'];
const TEST_FILES = ['tests/**', 'e2e/**', '**/*.test.{ts,tsx}'];
const TOOLING_PATTERN = {
  regex: '^(@|\\.{1,2})(/\\.\\.)*/(dev|tests|e2e|server)(/|$)',
  message: 'Release code must not import dev tooling, tests or the server.',
};

function createLayerConfig(layer, index) {
  const patterns = [TOOLING_PATTERN];
  if (index > 0) {
    patterns.push({
      regex: `^(@|\\.\\.)(/\\.\\.)*/(${LAYERS.slice(0, index).join('|')})/`,
      message: `Imports run one way: ${LAYERS.join(' → ')}.`,
    });
  }
  if (layer === 'services') {
    patterns.push({ regex: '^(react|react-redux|@reduxjs/.*)$', message: 'services/ uses neither React nor Redux.' });
  }
  return { files: [`${layer}/**`], ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig(
  { ignores: ['server/', 'build/', '**/.expo/', '**/*.generated.ts'] },
  expoConfig,
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // TypeScript checks module resolution and exports; these rules repeat that slowly.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  // These files run in Node, where Expo inlines no environment variable.
  { files: ['dev/start.ts', 'e2e/**', 'tests/**'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  // Playwright's fixtures must destructure their first parameter, and their `use` is not React's hook.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' } },
  { files: ['index.ts'], rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING_PATTERN] }] } },
  LAYERS.map(createLayerConfig),
);

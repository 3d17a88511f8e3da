const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** For each directory, the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  core: ['client', 'viewer', 'dev', 'test', 'scripts', 'bench'],
  viewer: ['dev', 'test', 'scripts', 'bench'],
  client: ['viewer', 'dev', 'test', 'scripts', 'bench'],
  dev: ['viewer', 'test', 'scripts', 'bench'],
  'client/features': ['client/screens', 'client/navigation'],
  'client/components': [
    'client/screens',
    'client/navigation',
    'client/features',
    'client/platform',
  ],
  'client/platform': [
    'client/screens',
    'client/navigation',
    'client/features',
    'client/components',
  ],
  'client/storage': ['client/screens', 'client/navigation', 'client/features'],
  'client/api': ['client/screens', 'client/navigation', 'client/features'],
  'client/screens': ['client/api', 'client/storage'],
};

const IMPORT_ZONES = [
  ...Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({ target, from })),
  // The viewer displays the same words as the app, so it reads the same JSON string tables.
  { target: 'viewer', from: 'client', except: ['./locales/en'] },
];

const PLATFORM_PACKAGES = [
  '@kingstinct/react-native-healthkit',
  '@react-native-async-storage/async-storage',
  'expo-document-picker',
  'expo-file-system',
  'expo-media-library',
  'expo-network',
  'expo-secure-store',
  'expo-sharing',
  'expo-sqlite',
  'react-native-health-connect',
];

function restrictPackages(group, message) {
  return { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'server',
    '.data',
    'ios',
    'android',
    'client/api/schema.d.ts',
  ]),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      eqeqeq: 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@assets,@core,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript performs these checks, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // The rule concerns variables that Metro inlines, and Metro does not bundle these files.
  { files: ['scripts/**'], rules: { 'expo/no-dynamic-env-var': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['core/**'],
    ignores: TEST_FILES,
    rules: {
      ...restrictPackages(['react*', 'expo*', '@expo/*', 'node:*'], 'core/ has no UI and no I/O.'),
      'no-restricted-globals': ['error', 'window', 'document', 'fetch'],
    },
  },
  {
    files: ['client/**'],
    ignores: [...TEST_FILES, 'client/platform/**', 'client/index.ts'],
    rules: restrictPackages(PLATFORM_PACKAGES, 'Use the interface in client/platform/.'),
  },
]);

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Maps each directory under src/ to the sibling directories that it may import. */
const ALLOWED_IMPORTS = {
  app: ['screens', 'ui', 'core'],
  screens: ['ui', 'core'],
  ui: [],
  platform: ['core'],
  core: [],
  'page-script': ['core/bridge/messages'],
};

const importZones = [
  { target: './src', from: ['./dev', './test', './bench'] },
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedDirectories].map((name) => `./${name}`),
  })),
];

module.exports = defineConfig([
  globalIgnores(['**/*.generated.ts', '**/.expo', 'dist', 'ios', 'android']),
  expoConfig,
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  // In test/, `useBrowser` and its like register Jest hooks and are no React hooks.
  { files: ['test/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  {
    files: ['src/core/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'Buffer', 'process'],
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*', 'node:*'] },
      ],
    },
  },
  {
    files: ['src/page-script/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [{ group: ['**/core/**'], allowTypeImports: true }] },
      ],
    },
  },
]);

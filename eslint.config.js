const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'src/tests/**'];

// A directory may import from its own row and the rows below it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'query'],
  ['context'],
  ['auth', 'sync'],
  ['storage'],
  ['api', 'domain', 'services', 'theme'],
];

const DEVICE_MODULES = [
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'expo-*',
  '!expo-font',
  '!expo-image',
  '!expo-status-bar',
  'react-native-webview',
  'socket.io-client',
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `src/${directory}`),
  from: LAYERS.slice(0, index + 1).flatMap((row) => row.map((directory) => `src/${directory}`)),
  except: ['./routes.ts'],
}));

const featureZones = readdirSync('src/screens').map((feature) => ({
  target: `src/screens/${feature}`,
  from: 'src/screens',
  except: [`./${feature}`],
}));

module.exports = defineConfig([
  globalIgnores(['build', 'server/.venv', 'src/api/generated', 'test-results', '**/.expo']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      curly: 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, { target: '.', from: ['dev', 'src/tests'] }] },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: DEVICE_MODULES, message: 'Use its wrapper in src/services.' }] },
      ],
    },
  },
  {
    files: ['src/{api,domain,storage,sync}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-native*', 'expo*', '@react-native*'] },
      ],
    },
  },
]);

import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const ALLOWED_IMPORTS = {
  core: [],
  ports: ['core'],
  protocol: ['core'],
  engine: ['core', 'protocol'],
  flows: ['core', 'ports', 'protocol'],
  ui: ['core', 'flows'],
  adapters: ['core', 'ports', 'generated'],
};

/** Each directory of src/core may import only the directories listed before it. */
const CORE_ORDER = [
  'basics',
  'geo',
  'language',
  'maps',
  'music',
  'workout',
  'formats',
  'stats',
  'overlay',
  'themes',
  'athlete',
  'route',
  'timeline',
  'camera',
  'terrain',
  'project',
  'entitlement',
  'storyboard',
];

const ENGINE_PACKAGES = ['three', 'three/*', 'mediabunny', '@mediabunny/*'];
const DEVICE_PACKAGES = [
  'expo-*',
  '!expo-font',
  '!expo-status-bar',
  '@nozbe/*',
  '@sentry/*',
  '@kingstinct/*',
  '@react-native-community/netinfo',
  'react-native-health-connect',
  'react-native-notify-kit',
  'react-native-webview',
];
const REACT_PACKAGES = ['react', 'react-native'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const createZone = (root, name, allowed) => ({
  target: `${root}/${name}`,
  from: root,
  except: [name, ...allowed].map((directory) => `./${directory}`),
});

const zones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([name, allowed]) => createZone('src', name, allowed)),
  ...CORE_ORDER.map((name, index) => createZone('src/core', name, CORE_ORDER.slice(0, index))),
  { target: 'src/engine', from: ['src/core/project', 'src/core/entitlement', 'src/core/formats'] },
  { target: ['src', 'index.ts'], from: ['dev', 'test', 'bench'] },
];

const forbidPackages = (files, group) => ({
  files,
  ignores: TEST_FILES,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
});

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', '.cache', 'output', 'ios', 'android', 'src/generated'] },
  js.configs.recommended,
  typescript.configs.recommended,
  { rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname } },
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    plugins: { import: importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  forbidPackages(
    ['src/{core,ports,protocol,flows}/**/*.ts'],
    [...ENGINE_PACKAGES, ...DEVICE_PACKAGES, ...REACT_PACKAGES],
  ),
  forbidPackages(['src/engine/**/*.ts'], [...DEVICE_PACKAGES, ...REACT_PACKAGES]),
  forbidPackages(['src/ui/**/*.{ts,tsx}'], [...ENGINE_PACKAGES, ...DEVICE_PACKAGES]),
  forbidPackages(['src/adapters/**/*.{ts,tsx}'], ENGINE_PACKAGES),
  {
    files: ['src/core/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
    },
  },
  {
    files: ['{src/ui,src/adapters,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  { files: ['**/*.{js,cjs}', ...TEST_FILES], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);

import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const JEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const TEST_FILES = [...JEST_FILES, '**/e2e/**'];

/** The directories of `src/`. Each may import only from those after it. */
const LAYERS = [
  'native',
  'screens',
  'components',
  'hooks',
  'theme',
  'redux',
  'services',
  'i18n',
  'storage',
  'platform',
  'domain',
];
const FRAMEWORK_FREE_LAYERS = ['services', 'storage', 'domain'];

const OUTSIDE_SOURCE_IMPORTS = {
  regex: '^(\\.\\./)+(desktop|dev|test)/',
  message: 'src/ imports nothing from desktop/, dev/ or test/.',
};
const NATIVE_IMPORTS = {
  regex: '^(\\.\\.?/)+native/',
  message: 'Only index.js imports src/native/.',
};
const ICON_INDEX_IMPORT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'The index bundles every icon. Import lucide-react-native/icons/<name>.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|react-native|react-redux|@reduxjs/toolkit)$',
  message: 'This layer runs without React and Redux.',
};

function restrictImports(files, patterns) {
  const allPatterns = [OUTSIDE_SOURCE_IMPORTS, NATIVE_IMPORTS, ICON_INDEX_IMPORT, ...patterns];
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: allPatterns }] },
  };
}

function restrictLayerImports(layer, index) {
  const higherLayerImports = {
    regex: `^(\\.\\./)+(${LAYERS.slice(0, index).join('|')})/`,
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  };
  const frameworkImports = FRAMEWORK_FREE_LAYERS.includes(layer) ? [FRAMEWORK_IMPORTS] : [];
  return restrictImports(`src/${layer}/**`, [higherLayerImports, ...frameworkImports]);
}

export default defineConfig(
  globalIgnores(['**/build/', '**/Pods/', 'coverage/', 'vendor/']),
  js.configs.recommended,
  { rules: { curly: ['error', 'multi-line'], eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  { files: ['*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['index.js'], languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.strict],
    rules: { '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports('src/**', []),
  LAYERS.map(restrictLayerImports),
  { files: JEST_FILES, extends: [jest.configs['flat/recommended']] },
  { files: JEST_FILES, rules: { 'jest/expect-expect': 'error' } },
);

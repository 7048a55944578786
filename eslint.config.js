import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { doors } from './scripts/lint/doors.js';
import { layers } from './scripts/lint/layers.js';

const SOURCE = ['{app,core,server}/src/**/*.{ts,tsx}'];

export default typescript.config(
  { ignores: ['dist', '.data', 'test-results', 'app/{.expo,ios,android}', '**/schema.d.ts'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    // Nobody may switch a door's rule off with a comment.
    linterOptions: { noInlineConfig: true },
    languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.serviceworker } },
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }] },
  },
  {
    files: ['app/**/*.js', 'app/test/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: SOURCE,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: { 'import-x/no-cycle': ['error', { ignoreExternal: true }], ...layers },
  },
  { files: [...SOURCE, 'app/index.ts'], plugins: { doors }, rules: { 'doors/only-door': 'error' } },
);

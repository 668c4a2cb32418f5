import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** What each layer of src/ may import, besides itself. */
const MAY_IMPORT = {
  app: ['features', 'shared', 'data', 'ports', 'domain'],
  features: ['shared', 'data', 'ports', 'domain'],
  shared: ['data', 'ports', 'domain'],
  data: ['ports', 'domain'],
  adapters: ['ports', 'domain'],
  ports: ['domain'],
  domain: [],
};

const layerRules = Object.entries(MAY_IMPORT).map(([layer, allowed]) => {
  const barred = [...Object.keys(MAY_IMPORT), 'dev', 'test'].filter(
    other => other !== layer && !allowed.includes(other),
  );
  const patterns = [
    {
      regex: `^(\\.\\./)+(${barred.join('|')})(/|$)`,
      message: `${layer} may import only: ${allowed.join(', ') || 'itself'}.`,
    },
    layer === 'features' && {
      regex: '^\\.\\./\\.\\./(?!\\.\\./)|/features/',
      message: 'Features reach each other by route, not by import.',
    },
    layer !== 'adapters' && {
      regex: '^firebase(/|$)',
      message: 'Reach Firebase through a port.',
    },
  ].filter(Boolean);
  return {
    files: [`src/${layer}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
});

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'functions/lib', 'dev/.run']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['src/**', 'functions/src/**'],
    rules: {
      'no-console': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/shared/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours come from the theme.',
        },
      ],
    },
  },
  layerRules,
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['test/**'],
    plugins: { jest },
    languageOptions: { globals: { ...globals.jest, ...globals.browser } },
    rules: {
      'jest/no-focused-tests': 'error',
      'jest/no-disabled-tests': 'error',
      'jest/no-identical-title': 'error',
    },
  },
);

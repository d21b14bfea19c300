import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

function importThroughIndex(regex) {
  return ['error', { patterns: [{ regex, message: 'Import a feature through its index.' }] }];
}

export default defineConfig([
  { ignores: ['dist', 'data', 'mobile/dist', '**/.expo', '**/*-env.d.ts', '**/test-results'] },
  expo,
  {
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: ['tsconfig.json', 'mobile/tsconfig.json'] } },
    },
    // tsc checks these, and much faster.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { ignores: ['mobile/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.recommended.map(({ rules }) => rules)),
      '@typescript-eslint/no-redeclare': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['server/src/*/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': importThroughIndex('^\\.\\./(?!core/|db/|http/|realtime/|\\.\\./)[^/]+/'),
    },
  },
  {
    files: ['server/src/{core,db,http,realtime}/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^\\.\\./(?!core/|db/|http/|realtime/)', message: 'The base imports no feature.' },
          ],
        },
      ],
    },
  },
  {
    files: ['mobile/{app,src}/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': importThroughIndex('^@/(?!components/ui$|assets/|lib/)[^/]+/') },
  },
  {
    files: ['mobile/{app,src}/**/*.tsx'],
    ignores: ['**/*.web.tsx', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...['JSXText[value=/\\S|^ +$/]', 'JSXExpressionContainer > Literal'].map((text) => ({
          selector: `JSXElement[openingElement.name.name!="Text"] > ${text}`,
          message: 'A phone refuses text outside <Text>, though a browser shows it.',
        })),
      ],
    },
  },
]);

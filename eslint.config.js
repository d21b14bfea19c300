import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const APP_FEATURE = '^@/(?!components/ui$|assets/|lib/)[^/]+/';

const UNGUARDED = [
  {
    name: 'react-native',
    importNames: ['Pressable', 'TouchableOpacity'],
    message: "Use the kit's Pressable, which ignores a double tap.",
  },
  {
    name: '@tanstack/react-query',
    importNames: ['useMutation'],
    message: 'Use useWrite, which keeps its retry key.',
  },
];

const API_CALLS = {
  name: '@/api',
  importNames: ['call', 'callQuietly', 'upload', 'download'],
  message: "Call the API from the feature's api.ts or hooks.ts.",
};

function importThroughIndex(regex, paths = []) {
  return ['error', { paths, patterns: [{ regex, message: 'Import a feature through its index.' }] }];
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
    rules: { 'no-restricted-imports': importThroughIndex(APP_FEATURE) },
  },
  {
    files: ['mobile/{app,src}/**'],
    ignores: ['mobile/src/{api,components}/**', ...TESTS],
    rules: { 'no-restricted-imports': importThroughIndex(APP_FEATURE, UNGUARDED) },
  },
  {
    files: ['mobile/src/*/components/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': importThroughIndex(APP_FEATURE, [...UNGUARDED, API_CALLS]) },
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

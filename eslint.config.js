import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/test/**', 'e2e/**'];

/** Imports run one way: mobile and frontend → client → core ← backend. */
const mayNotImport = (workspace, workspaces, libraries = []) => ({
  files: [`${workspace}/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(@sugarhouse/|(\\.\\./)+)(${workspaces.join('|')})(/|$)`,
            message: `${workspace} may not import this workspace.`,
          },
          ...libraries.map((regex) => ({ regex, message: `${workspace} may not import this library.` })),
        ],
      },
    ],
  },
});

export default typescript.config(
  { ignores: ['**/dist/', '**/.expo/', 'mobile/ios/', 'mobile/android/', 'test-results/', 'data/'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['{client,mobile,frontend}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  // Metro takes assets through require, and Expo and Jest read their settings as CommonJS.
  { files: ['mobile/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
  mayNotImport('core', ['client', 'mobile', 'frontend', 'backend'], ['^react', '^node:', '^expo']),
  mayNotImport('client', ['mobile', 'frontend', 'backend'], ['^react-native', '^expo', '^node:']),
  mayNotImport('backend', ['client', 'mobile', 'frontend']),
  mayNotImport('mobile', ['frontend', 'backend'], ['^lucide-react-native$', '^date-fns$']),
  mayNotImport('frontend', ['mobile', 'backend']),
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'localStorage', 'window', 'document', 'process', 'Buffer'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'core has no clock: take the time as an argument.' },
        { object: 'Math', property: 'random', message: 'core takes a seed or an id maker as an argument.' },
      ],
    },
  },
);

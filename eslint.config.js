import js from '@eslint/js'
import expo from 'eslint-config-expo/flat.js'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import ts from 'typescript-eslint'
import { layers } from './layers.js'
import layerRules from './scripts/eslint-layers.js'

const tests = ['**/*.test.{ts,tsx}', '**/test/**']

/** For what layers.js does not say: which packages a layer may use, and that a route or screen skips no layer. */
const forbidImports = (files, group, message) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
})
const noBackend = '@tandem/backend/**'

const SHOWN_PROP =
  '/^(aria-(label|valuetext)|accessibilityHint|.*Label|label|(sub)?title|message|hint|placeholder|caption|error|text)$/'
const WORDS =
  ':matches(Literal[raw=/^[\'"].*[A-Za-z]{2}/], TemplateLiteral:has(> TemplateElement[value.raw=/[A-Za-z]{2}/]))'
const shownPlaces = [
  ':matches(JSXElement, JSXFragment) > JSXExpressionContainer',
  `JSXAttribute[name.name=${SHOWN_PROP}]`,
  `JSXAttribute[name.name=${SHOWN_PROP}] > JSXExpressionContainer`,
  `Property[key.name=${SHOWN_PROP}]`,
  'CallExpression[callee.name=/^(showToast|announce)$/]',
]
/** Words that a user would read or hear, written in place or as a branch of a choice. */
const literalWords = [
  'JSXText[value=/[A-Za-z]{2}/]',
  ...shownPlaces.flatMap((place) => [
    `${place} > ${WORDS}`,
    `${place} > :matches(ConditionalExpression, LogicalExpression) > ${WORDS}`,
  ]),
].map((selector) => ({ selector, message: 'Put these words in packages/i18n, and use their key.' }))

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'data', 'test-results', 'playwright-report', '**/*env.d.ts']),
  js.configs.recommended,
  { files: ['mobile/**'], extends: [expo], rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' } },
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      // A zod schema and its type share a name.
      '@typescript-eslint/no-redeclare': 'off',
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
    },
  },
  {
    files: ['mobile/*.js', 'mobile/plugins/*.js', 'mobile/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: tests, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', '**/*.d.ts'],
    plugins: { layers: layerRules },
    rules: { 'layers/order': ['error', layers], 'layers/no-circle': 'error' },
  },
  {
    files: ['backend/src/**'],
    ignores: ['backend/src/services/{conversations,notifications}/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [{ group: ['**/by-key'], message: "This is for the chat's hot path. Use a model." }] },
      ],
    },
  },
  { files: ['mobile/{app,src}/**'], ignores: tests, rules: { 'no-restricted-syntax': ['error', ...literalWords] } },
  forbidImports(
    ['packages/domain/**'],
    [noBackend, '@tandem/client/**', '@tandem/i18n/server', 'node:*', 'react*', 'axios', 'sequelize'],
    'The domain is pure: no I/O, and nothing of the layers above it.',
  ),
  forbidImports(['packages/client/**'], [noBackend, 'node:*', 'react*'], 'The client runs anywhere, without React.'),
  forbidImports(
    ['backend/src/routes/**', 'backend/src/realtime/**'],
    ['**/models/**', 'sequelize'],
    'Reach the database through a service.',
  ),
  forbidImports(['backend/src/services/**'], ['express', 'socket.io'], 'A service does not know how it was called.'),
  forbidImports(['mobile/**'], [noBackend, 'axios', 'socket.io-client'], 'Reach the server through @tandem/client.'),
  forbidImports(
    ['mobile/src/**/*Screen.tsx', 'mobile/src/**/components/**'],
    [noBackend, 'axios', 'socket.io-client', '@tandem/client/api', '@tandem/client/realtime', '@/services/server'],
    'A screen reaches the server through a hook.',
  ),
)

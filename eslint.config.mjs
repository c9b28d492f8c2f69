import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const TESTS = ['**/tests/**', 'e2e/**']

const forbid = (files, message, group) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
})

const literal = (pattern, message) =>
  [`Literal[value=${pattern}]`, `TemplateElement[value.raw=${pattern}]`].map((selector) => ({
    selector,
    message,
  }))

export default tseslint.config(
  { ignores: ['**/dist/', '**/.expo/', '.scratch/', 'test-results/', '**/expo-env.d.ts'] },
  js.configs.recommended,
  tseslint.configs.strict,
  { languageOptions: { globals: globals.node } },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  { files: ['mobile/{app,src}/**'], ...reactHooks.configs.flat.recommended },

  // Imports point one way: routes, features, stores, then services and packages.
  forbid(['mobile/app/**'], 'A route only names a feature.', ['@/stores/*', '@/services/*']),
  forbid(['mobile/src/features/**'], 'Features do not import each other.', [
    '@/features/*',
    '../*',
  ]),
  forbid(['mobile/src/widgets/**', 'mobile/src/i18n/**'], 'Shared parts know no feature.', [
    '@/features/*',
    '../*',
  ]),
  forbid(['mobile/src/stores/**'], 'Stores know no screen.', [
    '@/features/*',
    '@/widgets/*',
    '@/components/*',
    '../../*',
  ]),
  forbid(['mobile/src/services/**'], 'Services know no store or screen.', [
    '@/features/*',
    '@/widgets/*',
    '@/components/*',
    '@/stores/*',
  ]),
  forbid(['mobile/src/components/**'], 'The design kit knows nothing of words or sessions.', [
    '@/features/*',
    '@/widgets/*',
    '@/stores/*',
    '@/services/*',
    '@vocab/core*',
    '@vocab/words',
    '../*',
  ]),
  forbid(['packages/core/src/**'], 'The rules are pure.', [
    'react*',
    '@react*',
    'expo*',
    'node:*',
    '@vocab/*',
  ]),
  {
    files: ['packages/core/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Time is an argument.' },
        { object: 'Math', property: 'random', message: 'Randomness is an argument.' },
      ],
    },
  },
  {
    files: ['mobile/{app,src}/**', 'packages/{core,words,api}/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name="Intl"][property.name=/Segmenter|DisplayNames|ListFormat|RelativeTimeFormat/]',
          message: 'Hermes does not have this.',
        },
        {
          selector: 'Literal[regex.pattern=/\\[\\^[^\\]]*\\\\P\\{/]',
          message: 'On Hermes a negated class with \\P never matches. Use a lookahead.',
        },
        {
          selector:
            'Program > VariableDeclaration[kind="let"], Program > * > VariableDeclaration[kind="let"]',
          message: 'State lives in a store, not in a module.',
        },
        { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Text comes from the catalogue.' },
        ...literal('/#[0-9a-fA-F]{6}/', 'Colours live in the theme.'),
        ...literal(
          '/(^| )-?([mp][lr]|left|right|border-[lr]|rounded-[lr])-([0-9[]|auto|sm|md|lg)|text-(left|right)/',
          'Lay out by start and end, so that Arabic mirrors.',
        ),
      ],
    },
  },
)

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

/** The layers of src/, top first. A layer imports only from itself and from later layers. */
const LAYERS = [
  ['App.tsx', 'startup.ts', 'nativeServices.ts'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['state'],
  ['theme', 'i18n'],
  ['routes.ts'],
  ['backup', 'documents', 'lock'],
  ['db'],
  ['platform'],
  ['domain'],
].map((names) => names.map((name) => `./src/${name}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point down the layers in docs/architecture.md.',
}));

const NO_NETWORK = 'Semai never uses the network.';
const NOT_IN_HERMES = 'Hermes does not provide this on every phone.';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'playwright-report/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', '{src,dev,plugins,scripts}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    plugins: { i18next },
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [...layerZones, { target: ['./src', './index.ts'], from: ['./dev', './test', './scripts'] }],
        },
      ],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '^(aria-label|accessibilityHint|placeholder|(.*[a-z]L|l)abel|(sub)?title|message|hint|text|error)$',
            ],
          },
          'object-properties': { include: ['^(label|title|message|hint|text)$'] },
          callees: {
            exclude: ['t', 'format.*', 'open.*', 'select.*', 'close.*', 'navigate', 'popTo', 'replace'],
          },
        },
      ],
      // The rule above reads only JSX. These cover dialogs and snackbars.
      'no-restricted-syntax': [
        'error',
        ...[
          'CallExpression[callee.name=/^(showSnackbar|useAnnouncement)$/] > :matches(Literal, TemplateLiteral)',
          'Property[key.name=/^(title|message|(.+L|l)abel)$/] > Literal[value=/./]',
        ].map((selector) => ({ selector, message: 'Text that users see goes through t().' })),
      ],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
          name,
          message: NO_NETWORK,
        })),
        ...['crypto', 'WebAssembly', 'Worker'].map((name) => ({ name, message: NOT_IN_HERMES })),
      ],
      'no-restricted-properties': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((property) => ({ property, message: NO_NETWORK })),
        ...['PluralRules', 'DisplayNames', 'RelativeTimeFormat', 'ListFormat', 'NumberFormat'].map(
          (property) => ({
            object: 'Intl',
            property,
            message: NOT_IN_HERMES,
          }),
        ),
        { property: 'toSorted', message: NOT_IN_HERMES },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Alert', 'Modal'],
              message: 'It draws above the lock screen.',
            },
            {
              name: '@expo/vector-icons',
              message: 'The index bundles every icon font. Use components/ui/Icon.',
            },
            { name: 'expo/fetch', message: NO_NETWORK },
            { name: 'fflate', importNames: ['zip', 'unzip'], message: NOT_IN_HERMES },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{domain,db,backup,documents,lock}/**/*.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(@expo/|@react-|(expo|react)(-|/|$))', message: 'This layer runs in plain Node.' },
          ],
        },
      ],
    },
  },
]);

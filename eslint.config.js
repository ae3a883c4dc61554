const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const globals = require('globals');

const tests = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];
const phoneCode = ['index.ts', 'app/**', 'src/**'];

/** What each part may import, of our own. */
const layers = {
  'index.ts': ['src/core', 'src/lib', 'src/shell'],
  app: ['src/features', 'src/shell'],
  'src/shell': ['src/core', 'src/data', 'src/state', 'src/ui', 'src/i18n', 'src/features'],
  'src/core': [],
  'src/data': ['src/core'],
  'src/lib': ['src/core'],
  'src/state': ['src/core', 'src/data'],
  'src/ui': ['src/core'],
  'src/i18n': ['src/core'],
  'src/features': ['src/core', 'src/data', 'src/state', 'src/ui', 'src/i18n'],
  publisher: ['src/core'],
  server: ['src/core'],
};
const parts = [...Object.keys(layers), 'dev', 'e2e', 'bench', 'tools', 'config'];

const zones = Object.entries(layers).flatMap(([layer, allowed]) =>
  parts
    .filter((part) => part !== layer && !allowed.includes(part))
    .map((part) => ({
      target: `./${layer}`,
      from: `./${part}`,
      except: layer === 'publisher' && part === 'src/ui' ? ['./tokens.ts'] : [],
      message: `${layer} may import only: ${allowed.join(', ') || 'nothing of ours'}.`,
    })),
);

const notInHermes = 'Hermes lacks this: it passes under Node and throws on a phone.';

module.exports = [
  { ignores: ['**/.cache/', '**/.expo/', '**/dist/', 'coverage/', 'android/', 'ios/'] },
  ...expo,
  prettier,
  {
    linterOptions: { noInlineConfig: true },
    settings: { 'import/ignore': ['node_modules'] },
    rules: { eqeqeq: ['error', 'always'] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': ['error', { 'ts-expect-error': true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
    },
  },
  {
    files: phoneCode,
    ignores: tests,
    rules: {
      'no-console': 'error',
      'import/no-nodejs-modules': 'error',
      'no-restricted-globals': [
        'error',
        ...['Worker', 'Buffer', 'crypto'].map((name) => ({ name, message: notInHermes })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'Segmenter' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { property: 'toSorted' },
        ].map((use) => ({ ...use, message: notInHermes })),
      ],
    },
  },
  {
    files: ['src/core/**'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react-native|zustand|i18next)',
              message: 'The core is pure: no React, Expo or wording.',
            },
          ],
        },
      ],
    },
  },
  {
    files: phoneCode,
    ignores: [...tests, 'src/ui/tokens.ts', 'src/core/map/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]',
          message: 'Take colours from the theme.',
        },
        {
          selector: 'Property[key.name="fontSize"][value.type="Literal"]',
          message: 'Take text sizes from the type scale.',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
];

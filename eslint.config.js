import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

import { importsOneWay } from './scripts/areas.js';

const TESTS = ['**/test/**', '**/__tests__/**', '**/*.test.{js,jsx}'];

/** Imports run one way; see docs/develop/architecture.md. */
const layer = (files, regex, message) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
});

const notInHermes = (...names) =>
  names.map((name) => ({ ...name, message: 'Hermes, the phone’s JavaScript engine, lacks this.' }));

export default defineConfig([
  globalIgnores(['web/', 'data/', 'test-results/', 'mobile/{dist,android,ios,.expo}/']),
  js.configs.recommended,
  {
    files: ['mobile/**/*.{js,jsx}'],
    extends: [expo],
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  {
    ignores: ['mobile/src/**', 'rules/**/*.js', '!rules/test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['mobile/**/test/**/*.{js,jsx}', 'mobile/**/*.test.{js,jsx}'],
    languageOptions: { globals: globals.jest },
  },
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },

  {
    ignores: TESTS,
    plugins: { areas: { rules: { 'one-way': importsOneWay } } },
    rules: { 'areas/one-way': 'error' },
  },
  layer(['rules/**'], '^(?!zod$|\\.)|/(server|mobile)/', 'Rules import only zod and each other.'),
  layer(
    ['server/models/**'],
    '/(routes|controllers|middleware|realtime|cli)/',
    'Models hold only SQL.',
  ),
  layer(
    ['server/controllers/**'],
    '/(routes|middleware|realtime|cli)/|^(express|kysely)$',
    'Controllers know neither HTTP nor SQL.',
  ),
  layer(['server/routes/**'], '/models/|^kysely$', 'Routes call controllers.'),
  layer(
    ['mobile/src/{api,stores,components}/**'],
    '/screens/',
    'Screens import these, not the reverse.',
  ),
  layer(
    ['mobile/src/services/**'],
    '/(screens|components|api|stores)/',
    'Services know only the device and the wire.',
  ),

  {
    files: ['mobile/src/**/*.{js,jsx}', 'rules/**/*.js'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...notInHermes(
          { property: 'toSorted' },
          { object: 'crypto', property: 'randomUUID' },
          { object: 'Intl', property: 'PluralRules' },
        ),
      ],
    },
  },
]);

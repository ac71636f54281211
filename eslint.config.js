import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';
import { noFolderCycles } from './scripts/no-folder-cycles.js';

const root = import.meta.dirname;
const extensions = ['.ts', '.tsx'];

const APP = 'app/**/*.{js,ts,tsx}';
const UNTYPED = ['**/*.{js,cjs,mjs}', '*.config.ts', 'app/jest*.ts'];
const TESTS = ['**/*.test.{ts,tsx}', '**/{testing,__mocks__}/**', 'e2e/**'];

const ONE_WAY = 'Imports point one way: app → domain ← server.';

const COLOR = String.raw`/(^|[\s:(,])(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})($|[\s;),])|(rgb|hsl)a?\()/i`;
const NAMED_COLOR = '/^(white|black|gr[ae]y|red|green|blue|orange|yellow|purple)$/';
const colorOutsideTheme = [
  `Literal[value=${COLOR}]`,
  `TemplateElement[value.raw=${COLOR}]`,
  `Property[key.name=/[cC]olor$/] > Literal[value=${NAMED_COLOR}]`,
].map((selector) => ({ selector, message: 'Take colors from the theme.' }));

const LOCAL_TIME =
  "Date's local time stays in the zone that the app started in. Use rules/calendar and format/dates.";
const localTime = [
  'MemberExpression[property.name=/^[gs]et(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)$/]',
  'MemberExpression[property.name=/^to(Locale)?(Date|Time)String$/]',
  'CallExpression[callee.property.name="toLocaleString"][callee.object.callee.name="Date"]',
  'NewExpression[callee.name="Date"][arguments.length>1]',
  'NewExpression[callee.property.name="DateTimeFormat"]:not(:has(Property[key.name="timeZone"]))',
  'ImportDeclaration[source.value=/^date-fns/]',
].map((selector) => ({ selector, message: LOCAL_TIME }));

export default defineConfig(
  globalIgnores([
    '**/{dist,.expo,generated}/',
    '{data,demo-data,test-results,playwright-report}/',
    'app/{android,ios}/',
  ]),
  { files: [APP], extends: [expo] },
  { ignores: [APP], plugins: { import: importPlugin } },
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: root } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import/extensions': extensions,
      'import/parsers': { '@typescript-eslint/parser': extensions },
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: `${root}/app/tsconfig.json` } },
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 300],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // A schema and its inferred type may share a name.
      '@typescript-eslint/no-redeclare': 'off',

      // The type checker already covers these, and they are the slowest rules by far.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',

      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@hjs/(app|server)', message: ONE_WAY }] },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: root,
          zones: [
            { target: 'domain/src', from: ['app', 'server'] },
            { target: 'app/src', from: 'server' },
            { target: 'server/src', from: 'app' },
            {
              target: 'app/src',
              from: 'domain/src/reader',
              message: 'The reader is too large for the phone.',
            },
          ].map((zone) => ({ message: ONE_WAY, ...zone })),
        },
      ],
    },
  },
  {
    files: ['domain/src/**'],
    ignores: TESTS,
    // Its tsconfig has neither Node's nor the browser's globals, which closes the other way to I/O.
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: String.raw`^(?!\.|zod($|/))`,
              message: 'domain does no I/O: it imports only itself and zod.',
            },
          ],
        },
      ],
    },
  },
  { plugins: { local: { rules: { 'no-folder-cycles': noFolderCycles } } } },
  ...['app/src', 'server/src'].map((src) => ({
    files: [`${src}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: { 'local/no-folder-cycles': ['error', `${root}/${src}`] },
  })),
  {
    files: ['server/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: String.raw`ImportDeclaration[source.value=/\.json$/][attributes.length=0]`,
          message:
            "Add with { type: 'json' }: the browser tests load the server without a bundler.",
        },
      ],
    },
  },
  {
    files: [APP],
    rules: {
      // React Native text is not HTML, so an apostrophe needs no entity.
      'react/no-unescaped-entities': 'off',
      '@typescript-eslint/no-require-imports': ['error', { allow: [String.raw`\.(png|ttf)$`] }],
    },
  },
  { files: ['domain/src/**'], rules: { 'no-restricted-syntax': ['error', ...localTime] } },
  {
    files: ['app/src/**'],
    ignores: ['app/src/theme/**', ...TESTS],
    rules: { 'no-restricted-syntax': ['error', ...colorOutsideTheme, ...localTime] },
  },
  {
    files: ['app/src/**'],
    ignores: ['app/src/components/layout/QueuedModal.tsx', ...TESTS],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Modal'], message: 'Use Sheet or confirm.' },
      ],
    },
  },
  {
    files: [...UNTYPED, ...TESTS],
    extends: [tseslint.configs.disableTypeChecked],
    rules: {
      'no-undef': 'off',
      'import/no-cycle': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: TESTS,
    rules: {
      'max-lines': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name=/^(it|test|describe)$/][property.name=/^(only|skip|skipIf|runIf|todo|fixme)$/]',
          message: 'Every test runs. One that needs PostgreSQL goes in a *.postgres.test.ts file.',
        },
      ],
    },
  },
);

const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');

const SHARED = ['utils', 'constants'];
const BELOW_SCREENS = ['services', 'engine', ...SHARED];

/** What each folder may import, besides itself. */
const MAY_IMPORT = {
  'index.tsx': ['app', 'device'],
  app: ['features', 'components', 'hooks', ...BELOW_SCREENS],
  features: ['components', 'hooks', ...BELOW_SCREENS],
  device: ['components', 'hooks', ...BELOW_SCREENS],
  components: ['hooks', ...BELOW_SCREENS],
  hooks: BELOW_SCREENS,
  services: BELOW_SCREENS,
  engine: SHARED,
  utils: SHARED,
  constants: SHARED,
};

const layers = Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
  target,
  from: [...Object.keys(MAY_IMPORT), 'dev', 'test', 'scripts'].filter((f) => f !== target && !allowed.includes(f)),
  message: 'Imports run down: see docs/architecture.md.',
}));

const separateFeatures = readdirSync(`${__dirname}/features`).map((feature) => ({
  target: `features/${feature}`,
  from: 'features',
  except: [feature, 'job/index.ts'],
  message: 'A feature imports features/job and no other feature.',
}));

const APP_FILES = ['{app,features,components,hooks,services,device}/**'];

const hermesLacks = (names, as) => names.split(' ').map((name) => ({ ...as(name), message: 'Hermes may lack this.' }));

/** Node and Chromium have these, so no test would miss them. */
const ON_HERMES = {
  'no-restricted-globals': [
    'error',
    ...hermesLacks(
      'Atomics Buffer CompressionStream FinalizationRegistry Image ImageData Iterator MessageChannel OffscreenCanvas ' +
        'WebAssembly Worker createImageBitmap crypto document indexedDB localStorage location navigator window',
      (name) => ({ name }),
    ),
  ],
  'no-restricted-properties': [
    'error',
    ...hermesLacks(
      'difference fromAsync fromBase64 fromHex groupBy intersection isDisjointFrom isSubsetOf isSupersetOf ' +
        'isWellFormed throwIfAborted toArray toBase64 toHex toSorted toWellFormed transfer union withResolvers',
      (property) => ({ property }),
    ),
    ...hermesLacks('DisplayNames ListFormat Locale PluralRules RelativeTimeFormat Segmenter', (property) => ({
      object: 'Intl',
      property,
    })),
  ],
};
const NO_ITERATOR_HELPERS = {
  selector:
    'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name!="next"]',
  message: 'Hermes may lack iterator helpers: spread it first.',
};

module.exports = defineConfig([
  globalIgnores(['assets/{engine,licences}', 'dev/public', '**/.cache', '**/.expo', 'android', 'ios']),
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: [...layers, ...separateFeatures] }],
      // These parse every dependency to check what tsc already does.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { files: [...APP_FILES, '{engine,utils}/**'], rules: { 'no-console': 'error' } },
  {
    files: APP_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [{ name: 'lucide-react-native', allowTypeImports: true, message: 'Import icons one by one.' }],
          patterns: [
            { regex: '^@/engine/(?!protocol)', message: "The app takes only the protocol's types from the engine." },
            { regex: '^@/engine/protocol', allowTypeImports: true, message: 'Import types only.' },
          ],
        },
      ],
    },
  },
  {
    files: [...APP_FILES, '{utils,constants}/**'],
    rules: { ...ON_HERMES, 'no-restricted-syntax': ['error', NO_ITERATOR_HELPERS] },
  },
  {
    files: ['{app,features,components}/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        NO_ITERATOR_HELPERS,
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colours live in constants/.' },
      ],
    },
  },
]);

const reactNativeConfig = require('@react-native/eslint-config/flat');

/** A directory of src/ imports only the directories after it in this list. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'providers',
  'workflows',
  'text',
  'store',
  'api',
  'renderer',
  'project',
  'catalog',
  'services',
  'theme',
];

const NON_PRODUCTION_CODE = {
  regex: '^(\\.\\./|\\./)+(dev|server|e2e|__tests__)/',
  message: 'Production source imports nothing from dev/, server/ or the tests.',
};

const NATIVE_ADAPTERS = {
  regex: '^\\.{1,2}/(.*/)?native/',
  message: 'Only entry points import src/native/. Use the Services object.',
};

const NATIVE_ONLY_LIBRARIES = {
  group: [
    '@bam.tech/react-native-image-resizer',
    '@react-native-camera-roll/*',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    'react-native-fs',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-linear-gradient',
    'react-native-nitro-*',
    'react-native-share',
    'react-native-view-shot',
    'react-native-vision-camera*',
  ],
  message: 'Only src/native/ imports a native-only library.',
};

/** Metro has no tree shaking, so a barrel import adds the whole library to the bundle. */
const BARREL_IMPORTS = [
  {name: 'zod', message: "Import 'zod/v3'. Every entry point of zod 4 loads all its locales."},
  {
    name: 'react-native-paper',
    importNames: ['MD2DarkTheme', 'MD2LightTheme', 'MD3DarkTheme', 'MD3LightTheme'],
    message: "Paper's Babel plugin imports the barrel for these names. Use DefaultTheme.",
  },
];

/**
 * The `lib` of tsconfig.json excludes the ECMAScript methods that Hermes lacks, such as `toSorted`.
 * It cannot exclude these globals, because a dependency's types import Node's.
 */
const NODE_GLOBALS = ['Buffer', 'process', 'structuredClone', 'TextDecoder'].map(name => ({
  name,
  message: 'Node has this global, and Hermes does not.',
}));

function restrictImports(files, patterns) {
  return {files, rules: {'no-restricted-imports': ['error', {paths: BARREL_IMPORTS, patterns}]}};
}

function restrictLayerImports(layer, index) {
  const higherLayers = LAYERS.slice(0, index).map(higherLayer => ({
    regex: `^(\\.\\./)+${higherLayer}/`,
    message: `src/${layer}/ is below src/${higherLayer}/, and imports point down.`,
  }));
  return restrictImports(
    [`src/${layer}/**`],
    [NON_PRODUCTION_CODE, NATIVE_ADAPTERS, NATIVE_ONLY_LIBRARIES, ...higherLayers],
  );
}

module.exports = [
  {ignores: ['android/', 'ios/', 'server/', '**/build/', 'test-results/', 'src/api/schema.ts']},
  ...reactNativeConfig,
  {rules: {'no-nested-ternary': 'error'}},
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {files: ['App.tsx', 'src/**'], rules: {'no-restricted-globals': ['error', ...NODE_GLOBALS]}},
  restrictImports(['App.tsx'], [NON_PRODUCTION_CODE, NATIVE_ADAPTERS, NATIVE_ONLY_LIBRARIES]),
  restrictImports(['src/native/**'], [NON_PRODUCTION_CODE]),
  ...LAYERS.map(restrictLayerImports),
];

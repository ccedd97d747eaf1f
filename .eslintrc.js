/** Imports run from left to right. Type-only imports may run either way. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'redux',
  'services',
  'domain',
];

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  '@sayem314/*',
  'react-native-compass-heading',
  'react-native-file-access',
  'react-native-geolocation-service',
  'react-native-haptic-feedback',
  'react-native-in-app-review',
  'react-native-localize',
  'react-native-permissions',
  'react-native-share',
  'react-native-webview',
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const toolingRestriction = {
  group: [
    '**/dev/**',
    '**/test/**',
    '**/scripts/**',
    '**/bench/**',
    'react-native-web',
  ],
  message: 'App code must not depend on development tooling.',
};

const deviceRestriction = {
  group: [...DEVICE_LIBRARIES, '**/device/**'],
  message:
    'Only services/device/ imports device libraries; call useServices().',
};

const frameworkRestriction = {
  group: ['react', 'react-*', 'i18next', '**/i18n/**'],
  message: 'domain/ is pure TypeScript without user-facing text.',
};

const restrictedPaths = [
  {
    name: 'react-native',
    importNames: ['Alert', 'AppState', 'BackHandler', 'Linking', 'Share'],
    message: 'Only services/device/ imports device APIs; call useServices().',
  },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message:
      'Metro does not tree-shake; import lucide-react-native/icons/NAME.',
  },
];

function restrictImports(files, patterns, paths = restrictedPaths) {
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', {paths, patterns}],
    },
  };
}

function createDirectionRestriction(layer) {
  const higherLayers = LAYERS.slice(0, LAYERS.indexOf(layer));
  return {
    group: [
      '**/App',
      ...higherLayers.map(higherLayer => `../**/${higherLayer}/**`),
    ],
    allowTypeImports: true,
    message: `Imports run one way: ${LAYERS.join(' -> ')}.`,
  };
}

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  ignorePatterns: [
    'build/',
    'assets/generated/',
    'assets/code-tables/',
    'vendor/',
    '!.*.js',
  ],
  env: {es2021: true},
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      extends: ['plugin:@typescript-eslint/eslint-recommended'],
      rules: {
        '@typescript-eslint/consistent-type-imports': [
          'error',
          {disallowTypeAnnotations: false},
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
      },
    },
    {files: TEST_FILES, env: {jest: true}},
    restrictImports(
      ['App.tsx', 'i18n/**', 'assets/**'],
      [toolingRestriction, deviceRestriction],
    ),
    ...LAYERS.map(layer =>
      restrictImports(
        [`${layer}/**`],
        [
          toolingRestriction,
          deviceRestriction,
          createDirectionRestriction(layer),
          ...(layer === 'domain' ? [frameworkRestriction] : []),
        ],
      ),
    ),
    restrictImports(
      ['services/device/**'],
      [toolingRestriction, createDirectionRestriction('services')],
      [],
    ),
  ],
};

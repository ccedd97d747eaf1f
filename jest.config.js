const ES_MODULE_PACKAGES = [
  '@gorhom',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@sayem314',
  'geodesy',
  'immer',
  'lucide-react-native',
  'react-native[^/]*',
  'react-redux',
];

const sharedConfig = {
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

const NODE_TEST_DIRECTORIES = ['domain', 'scripts', 'dev', 'map-page', 'i18n'];

module.exports = {
  // The first test of a screen file also loads and transforms the app.
  testTimeout: 120_000,
  // Screen tests grow a worker's heap to over 2 GB, and such a worker is slow to exit.
  workerIdleMemoryLimit: '700MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: NODE_TEST_DIRECTORIES.map(
        directory => `<rootDir>/${directory}/**/*.test.ts`,
      ),
      setupFiles: ['./test/setup/fastCheck.js'],
    },
    {
      ...sharedConfig,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: [
        '/node_modules/',
        ...NODE_TEST_DIRECTORIES.map(directory => `<rootDir>/${directory}/`),
      ],
      transform: {
        '\\.(js|mjs|ts|tsx)$': 'babel-jest',
        '\\.svg$': './test/setup/svgTransformer.js',
      },
      setupFilesAfterEnv: ['./test/setup/reactNative.js'],
      setupFiles: ['./test/setup/fastCheck.js'],
    },
  ],
};

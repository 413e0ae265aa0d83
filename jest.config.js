module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  setupFilesAfterEnv: [
    '<rootDir>/__tests__/support/setUpLibraries.ts',
    '<rootDir>/__tests__/support/setUpSkiaGradients.ts',
  ],
  transform: {
    'src/assets/(fonts|luts|samples)/.+\\.(ttf|png|jpg)$':
      '<rootDir>/__tests__/support/assetTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native[^/]*|@react-native[^/]*|@react-navigation|@shopify|uuid|p-limit|yocto-queue|plist)/)',
  ],
};

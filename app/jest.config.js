// These packages publish untranspiled or ES module sources.
const TRANSFORMED_PACKAGES = ['react-native[^/]*', '@react-native[^/]*', '@react-navigation', '@shopify/flash-list', 'lucide-react-native', 'uuid'];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/test/SqliteEnvironment.js',
  testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/integration/'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  // The first test that renders the whole app also compiles React Native's lazily required modules.
  testTimeout: 180_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
};

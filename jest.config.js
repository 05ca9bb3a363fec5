// Prefixes of the packages that publish ES modules, JSX or TypeScript, which Babel must transform.
const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: {
    // Metro loads the package's sources, which handle defaultProps differently from its main entry.
    '^react-native-render-html$': '<rootDir>/node_modules/react-native-render-html/src',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`],
  // With a cold cache, the first render in a file also transforms React Native's lazy modules.
  testTimeout: 60_000,
};

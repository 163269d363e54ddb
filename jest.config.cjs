// Packages that publish ES modules or untranspiled React Native source.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'd3-',
];

module.exports = {
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile', '<rootDir>/test'],
    testMatch: ['<rootDir>/{mobile,test/screens}/**/*.test.ts?(x)', '<rootDir>/test/release/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/mobile/app/__tests__/support/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest', '\\.tflite$': 'jest-expo/src/preset/assetFileTransformer.js' },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  })),
};

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

/** Packages that publish untranspiled source or ES modules only. */
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  '@expo',
  'react-error-boundary',
  'standard-navigation',
];

/**
 * Metro resolves Gesture Handler to its source. Jest would take the compiled files, in which the
 * worklets plugin does not recognize the gesture callbacks.
 */
const GESTURE_HANDLER_SOURCES = {
  '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
  '^react-native-gesture-handler/(ReanimatedSwipeable)$':
    'react-native-gesture-handler/src/components/$1',
};

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupScreenTests.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: { ...moduleNameMapper, ...GESTURE_HANDLER_SOURCES },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: '<rootDir>/test/support/TimeZoneEnvironment.js',
      testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
      moduleNameMapper,
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};

// Sydney is ahead of UTC and has daylight saving, so it exposes date errors.
process.env.TZ = 'Australia/Sydney';

const createProject = ({displayName, platform, directories, ...options}) => ({
  displayName,
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: directories.map(name => `<rootDir>/test/${name}/**/*.test.js`),
  testEnvironment: '<rootDir>/test/support/TimeZoneEnvironment.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/app/failOnConsole.js'],
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|@shopify/flash-list|@reduxjs|@notifee|@dr.pogodin|react-redux|immer)/)',
  ],
  ...options,
});

const createPlatformProject = platform =>
  createProject({
    displayName: platform,
    platform,
    directories: ['acceptance', 'screens', 'services'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/test/support/app/setUpRendering.js',
    ],
    // The compiled build mixes worklet and non-worklet gesture callbacks.
    moduleNameMapper: {
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/(ReanimatedSwipeable)$':
        'react-native-gesture-handler/src/components/$1',
    },
  });

module.exports = {
  // The first test of a file includes the Babel transform on a cold cache.
  testTimeout: 120000,
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject({
      displayName: 'unit',
      platform: 'ios',
      directories: ['config', 'domain', 'native', 'redux', 'theme', 'utils'],
    }),
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};

const os = require('node:os');

/** Each of these libraries is replaced by the file of testing/native/doubles. */
const DOUBLES = {
  '@react-native-async-storage/async-storage': 'asyncStorage',
  '@react-native-community/geolocation': 'geolocation',
  'react-native-app-auth': 'appAuth',
  'react-native-blob-util': 'blobUtil',
  'react-native-create-thumbnail': 'createThumbnail',
  'react-native-device-info': 'deviceInfo',
  'react-native-keychain': 'keychain',
  'react-native-permissions': 'permissions',
  'react-native-share': 'share',
  'react-native-video': 'video',
  'react-native-view-shot': 'viewShot',
};

/** Packages that ship ES modules, Flow or TypeScript. */
const UNCOMPILED = [
  '@?react-native',
  '@ant-design',
  '@formatjs',
  '@reduxjs',
  '@shopify',
  'immer',
  'intl-messageformat',
  'react-error-boundary',
  'react-intl',
  'react-redux',
];

/** The real screens and the phone adapters, as one platform. */
const phone = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/**/*.phone.test.ts?(x)'],
  moduleNameMapper: {
    ...Object.fromEntries(
      Object.entries(DOUBLES).map(([library, file]) => [
        `^${library}$`,
        `<rootDir>/testing/native/doubles/${file}`,
      ]),
    ),
    // The source, as Metro takes it: worklets are not found in the compiled copy.
    '^react-native-gesture-handler/(ReanimatedSwipeable)$':
      'react-native-gesture-handler/src/components/$1',
  },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/testing/native/runtime.ts',
    '<rootDir>/testing/native/nativeModules.ts',
  ],
});

module.exports = {
  // Most tests wait on a server, so even two cores are worth two workers.
  maxWorkers: Math.max(2, os.availableParallelism() - 1),
  // This only ends a test that hangs, so it leaves room for a slow machine.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'rules',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/{core,vms,store,views,components,helpers,stand-in,scripts,bench}/**/*.test.ts',
      ],
      testPathIgnorePatterns: ['/node_modules/', '\\.phone\\.test\\.'],
    },
    phone('android'),
    phone('ios'),
  ],
};

module.exports = {
  projects: [
    {
      displayName: 'rules',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/{core,vms,store,stand-in,scripts,bench}/**/*.test.ts',
      ],
      transformIgnorePatterns: ['node_modules/(?!react-native-url-polyfill)'],
    },
  ],
};

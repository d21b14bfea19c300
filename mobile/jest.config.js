const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gorhom',
  '@shopify',
  'nativewind',
  'partysocket',
  'event-target-polyfill',
  'standard-navigation',
];

function project(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/native-mocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/lifecycle.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        // Classes mean nothing without Metro's style sheet, so NativeWind's transform is left out.
        {
          configFile: false,
          presets: ['babel-preset-expo'],
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
    transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
  };
}

module.exports = { projects: [project('ios'), project('android')], maxWorkers: '100%', testTimeout: 60_000 };

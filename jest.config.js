const esmPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@gorhom',
  '@reduxjs',
  'gifted-charts-core',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
];

const common = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  transformIgnorePatterns: [`/node_modules/(?!(${esmPackages.join('|')}))`],
};

const inNode = (folder) => ({
  ...common,
  displayName: folder,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/__tests__/${folder}/**/*.test.ts`],
});

const onPhone = (platform, folders) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: folders.map((folder) => `<rootDir>/__tests__/${folder}/**/*.test.{ts,tsx}`),
  moduleNameMapper: {
    ...common.moduleNameMapper,
    // Metro takes the source, whose gesture callbacks become worklets. Jest would take the build.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupPhone.ts'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    inNode('domain'),
    inNode('server'),
    inNode('native'),
    onPhone('ios', ['screens', 'state']),
    onPhone('android', ['screens']),
  ],
};

// A minimal transform keeps functions passed to page.evaluate free of Babel helpers.
const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!css-what|@noble)'],
};

const UNTRANSPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'css-what',
  '@noble',
];

function createScreenProject(platform) {
  const preset = `jest-expo/${platform}`;
  return {
    displayName: platform,
    preset,
    testMatch: ['<rootDir>/{src,dev,test}/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    // React Navigation sets state from timers, which must not fire outside `act`.
    fakeTimers: {
      enableGlobally: true,
      doNotFake: ['setImmediate', 'clearImmediate', 'nextTick', 'queueMicrotask'],
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/screens/mockNativeLibraries.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/{src,dev,plugins}/**/*.test.ts', '<rootDir>/test/node/**/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'browser',
      testMatch: ['<rootDir>/test/{browser,engines}/**/*.test.ts'],
      globals: { BROWSER_ENGINE: 'chromium' },
    },
    {
      ...nodeProject,
      displayName: 'webkit',
      testMatch: ['<rootDir>/test/engines/**/*.test.ts'],
      globals: { BROWSER_ENGINE: 'webkit' },
    },
    {
      ...nodeProject,
      displayName: 'journeys',
      testMatch: ['<rootDir>/test/journeys/**/*.test.ts'],
      globalSetup: '<rootDir>/test/journeys/support/startServer.ts',
      globalTeardown: '<rootDir>/test/journeys/support/stopServer.ts',
    },
    createScreenProject('ios'),
    createScreenProject('android'),
    { ...nodeProject, displayName: 'ser2net', testMatch: ['<rootDir>/test/ser2net/**/*.test.ts'] },
  ],
};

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
    },
    {
      ...nodeProject,
      displayName: 'webkit',
      testMatch: ['<rootDir>/test/engines/**/*.test.ts'],
      globals: { BROWSER_ENGINE: 'webkit' },
    },
    { ...nodeProject, displayName: 'ser2net', testMatch: ['<rootDir>/test/ser2net/**/*.test.ts'] },
  ],
};

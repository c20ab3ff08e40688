const TRANSFORMED_PACKAGES = [
  '(@?react-native|@?expo|@react-navigation|standard-navigation)',
  '(@shopify|@gorhom|@noble)',
];

const project = (displayName, platform, options) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName,
    resolver: '<rootDir>/test/support/resolver.js',
    // The shared rules take their libraries from the app, as they do when bundled.
    modulePaths: ['<rootDir>/node_modules'],
    moduleNameMapper: {
      // axios's Node build, which reaches the stand-in server over a real socket.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      '^(yup|big\\.js)$': '<rootDir>/node_modules/$1',
      '^@noble/(.*)$': '<rootDir>/node_modules/@noble/$1',
      '\\.(wasm|html)$': '<rootDir>/test/support/mocks/asset.js',
    },
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { ...preset.transform['\\.[jt]sx?$'][1], configFile: require.resolve('./babel.config.js') },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    ...options,
  };
};

const screens = (platform) =>
  project(platform, platform, {
    testMatch: ['<rootDir>/test/**/*.test.jsx', '<rootDir>/test/acceptance/**/*.test.js'],
    testEnvironment: '<rootDir>/test/support/skiaEnvironment.js',
    setupFiles: [
      '<rootDir>/test/support/mocks/device.js',
      '<rootDir>/test/support/mocks/views.jsx',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/aroundScreenTests.js'],
  });

module.exports = {
  testTimeout: 180_000,
  projects: [
    screens('ios'),
    screens('android'),
    // What draws nothing is the same on both platforms, and runs once.
    project('logic', 'ios', {
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: ['/test/acceptance/'],
      testEnvironment: 'node',
      setupFiles: ['<rootDir>/test/support/mocks/device.js'],
    }),
  ],
};

const ES_MODULES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@rnmapbox',
  '@shopify/flash-list',
];

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/tests'],
  setupFiles: [
    '<rootDir>/tests/support/nativeModules.js',
    '<rootDir>/tests/support/queryTimers.js',
  ],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: [require.resolve('expo/internal/babel-preset')],
        caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join('|')})`],
});

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  testTimeout: 120_000,
  maxWorkers: 2,
};

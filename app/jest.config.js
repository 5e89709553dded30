const preset = require('@react-native/jest-preset');

/** These ship only as ES modules, JSX or Flow. */
const NEED_BABEL = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@shopify',
  'lucide-react-native',
  'standard-navigation',
  'd3-[^/]+',
  'internmap',
];

const project = platform => ({
  ...preset,
  displayName: platform,
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  roots: ['<rootDir>/src'],
  testMatch: ['**/__tests__/*.test.ts?(x)'],
  resolver: '<rootDir>/jest/resolver.js',
  transform: {
    ...preset.transform,
    '^.+\\.(js|ts|tsx)$': ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'] }],
    '^.+\\.mjs$': 'babel-jest',
  },
  transformIgnorePatterns: [`node_modules/(?!(${NEED_BABEL.join('|')})/)`],
  setupFilesAfterEnv: ['<rootDir>/jest/native-modules.js', '<rootDir>/jest/each-test.js'],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/jest/start-shop.js',
  globalTeardown: '<rootDir>/jest/stop-shop.js',
  // The first render in a file compiles the whole app.
  testTimeout: 240_000,
};

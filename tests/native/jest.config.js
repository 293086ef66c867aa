const path = require('node:path');

const rootDir = path.join(__dirname, '../..');

/** Packages that ship code which Node cannot run as it is. */
const TO_COMPILE = '@?react-native|@?expo|standard-navigation|gifted-charts|@shopify|three';

module.exports = {
  rootDir,
  globalSetup: '<rootDir>/tests/native/globalSetup.js',
  globalTeardown: '<rootDir>/tests/native/globalTeardown.js',
  maxWorkers: 2,
  testTimeout: 300_000,
  projects: ['ios', 'android'].map((platform) => ({
    rootDir,
    roots: ['<rootDir>/tests/native'],
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['<rootDir>/tests/native/device.js'],
    transform: {
      '/node_modules/(?!@?react-native/).*\\.[jt]sx?$': [
        '<rootDir>/tests/native/esbuildTransform.js',
        { platform },
      ],
    },
    moduleNameMapper: {
      '^three$': '<rootDir>/node_modules/three/build/three.module.js',
      '\\.bin$': '<rootDir>/assets/icons/favicon.png',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TO_COMPILE})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
  })),
};

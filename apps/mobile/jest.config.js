const path = require('node:path');

const SHIPPED_UNCOMPILED = [
    '@react-native',
    'react-native',
    '@react-navigation',
    'standard-navigation',
    '@shopify/flash-list',
    '@reduxjs/toolkit',
    'immer',
    'react-redux',
    'markdown-it-cjk-friendly',
    'get-east-asian-width',
];

module.exports = {
    preset: '@react-native/jest-preset',
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/src'],
    setupFiles: ['react-native-gesture-handler/jestSetup', './src/testing/native-mocks.ts'],
    setupFilesAfterEnv: ['./src/testing/timing.ts'],
    transformIgnorePatterns: [`node_modules/(?!${SHIPPED_UNCOMPILED.join('|')})`],
    // Requests go to a real server, so axios needs its Node build here.
    moduleNameMapper: {
        '^axios$': path.join(require.resolve('axios/package.json'), '../dist/node/axios.cjs'),
    },
    testTimeout: 120_000,
    maxWorkers: 2,
};

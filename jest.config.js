const TRANSFORMED_LIBRARIES = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    '@gorhom',
    '@shopify/flash-list',
    '@reduxjs',
    'standard-navigation',
    'color',
    'immer',
    'react-redux',
    'd3-',
    'internmap',
    'intl-pluralrules',
];
const transformIgnorePatterns = [
    `/node_modules/(?!(${TRANSFORMED_LIBRARIES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
];

const phone = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: 'packages/mobile',
    testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/setup.ts'],
    transformIgnorePatterns,
});

module.exports = {
    // The first screen test of a cold run also compiles the app.
    testTimeout: 120_000,
    projects: [
        {
            displayName: 'node',
            testEnvironment: 'node',
            roots: ['packages/shared', 'packages/web', 'dev'],
            testMatch: ['**/__tests__/**/*.test.ts'],
            transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
            transformIgnorePatterns,
        },
        phone('ios'),
        phone('android'),
    ],
};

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
    'reanimated-color-picker',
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
    roots: ['packages/mobile', 'test'],
    testMatch: ['**/*.test.{ts,tsx}'],
    transform: { '\\.mjs$': 'babel-jest' },
    // The entry that Metro loads. The worklets of the CommonJS build capture all of react-native, which throws in Jest.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.ts'],
    transformIgnorePatterns,
});

module.exports = {
    // The first screen test of a cold run also compiles the app.
    testTimeout: 480_000,
    // The default leaves one core idle, which is half of a two-core machine.
    maxWorkers: '100%',
    projects: [
        {
            displayName: 'node',
            testEnvironment: 'node',
            roots: ['packages/shared', 'packages/web', 'dev'],
            testMatch: ['**/__tests__/**/*.test.ts'],
            transformIgnorePatterns,
        },
        phone('ios'),
        phone('android'),
    ],
};

import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// The router's test library forces this mock, which crashes sheets and sortables.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-crypto', () => ({
    ...jest.requireActual('expo-crypto'),
    getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));

// The test renderer has no native node handles, which the bottom sheet and Reanimated report on each mount.
const MISSING_NODE_HANDLE_WARNING = /scrollable node handle id|animatedRef is not initialized in useScrollOffset/;
const originalWarn = console.warn;
console.warn = (...args) => {
    if (!MISSING_NODE_HANDLE_WARNING.test(args[0])) originalWarn(...args);
};

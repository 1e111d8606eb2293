export { CrashScreen as ErrorBoundary } from '../src/screens/recovery/CrashScreen';
export { RootLayout as default } from '../src/shell/RootLayout';

// A screen opened by its address still has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

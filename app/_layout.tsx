export { CrashScreen as ErrorBoundary } from '@/components/shell/FailureScreen';
export { RootLayout as default } from '@/components/shell/RootLayout';

// Keeps Home beneath any route that is opened directly.
export const unstable_settings = { anchor: 'index' };

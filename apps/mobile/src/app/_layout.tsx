export { RootLayout as default } from '../features/shell/root-layout';
export { AppCrashScreen as ErrorBoundary } from '../features/shell/dead-ends';

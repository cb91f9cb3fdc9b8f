export { BooksLayout as default } from '../../features/shell/books-layout';
export { CrashScreen as ErrorBoundary } from '../../features/shell/dead-ends';

// A link to any screen opens it above the tabs, so that there is always a way back.
export const unstable_settings = { anchor: '(tabs)' };

export { default as ErrorBoundary } from '../src/screens/shell/CrashScreen';
export { default } from '../src/screens/shell/RootLayout';

export { default } from '../src/screens/shell/RootLayout';

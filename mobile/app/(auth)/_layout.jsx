export { default } from '../../src/screens/shell/SignInLayout';

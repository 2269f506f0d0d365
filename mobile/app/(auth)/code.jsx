export { default } from '../../src/screens/signIn/CodeScreen';

export { default } from '../../../src/screens/find/FindScreen';

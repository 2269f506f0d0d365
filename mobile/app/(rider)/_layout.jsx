export { default } from '../../src/screens/shell/RiderLayout';

export { default } from '../../../src/screens/requests/RequestsScreen';

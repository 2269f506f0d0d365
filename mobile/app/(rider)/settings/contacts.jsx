export { default } from '../../../src/screens/settings/PastContactsScreen';

export { default } from '../../../src/screens/settings/DeleteAccountScreen';

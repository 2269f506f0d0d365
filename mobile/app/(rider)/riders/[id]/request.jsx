export { default } from '../../../../src/screens/requests/ComposerScreen';

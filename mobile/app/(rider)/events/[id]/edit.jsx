export { default } from '../../../../src/screens/events/EditEventScreen';

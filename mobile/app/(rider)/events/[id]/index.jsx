export { default } from '../../../../src/screens/events/EventScreen';

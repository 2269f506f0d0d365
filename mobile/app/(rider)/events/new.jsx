export { default } from '../../../src/screens/events/NewEventScreen';

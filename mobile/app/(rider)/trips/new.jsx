export { default } from '../../../src/screens/trips/NewTripScreen';

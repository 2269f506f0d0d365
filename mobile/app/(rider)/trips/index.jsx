export { default } from '../../../src/screens/trips/TripsScreen';

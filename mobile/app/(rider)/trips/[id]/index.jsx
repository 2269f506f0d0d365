export { default } from '../../../../src/screens/trips/TripScreen';

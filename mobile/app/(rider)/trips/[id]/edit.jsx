export { default } from '../../../../src/screens/trips/EditTripScreen';

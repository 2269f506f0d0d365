export { default } from '../../../../src/screens/rides/RideScreen';

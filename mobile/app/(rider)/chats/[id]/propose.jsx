export { default } from '../../../../src/screens/rides/ProposeRideScreen';

export { default } from '../../../src/screens/nearby/NearbyScreen';

export { default } from '../../src/screens/calendar/ComingUpScreen';

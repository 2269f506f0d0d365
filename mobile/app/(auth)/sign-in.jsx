export { default } from '../../src/screens/signIn/WelcomeScreen';

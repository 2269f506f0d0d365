export { default } from '../src/screens/onboarding/OnboardingScreen';

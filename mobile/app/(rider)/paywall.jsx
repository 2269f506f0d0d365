export { default } from '../../src/screens/paywall/PaywallScreen';

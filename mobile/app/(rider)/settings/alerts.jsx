export { default } from '../../../src/screens/settings/AlertFiltersScreen';

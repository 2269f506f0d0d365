export { default } from '../../../src/screens/shell/TabsLayout';

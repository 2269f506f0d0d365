export { default } from '../../src/screens/safety/ReportScreen';

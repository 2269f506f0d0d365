export { default } from '../src/screens/shell/NotFoundScreen';

export { default } from '../../src/screens/news/NewsScreen';

export { HomeScreen as default } from '../../../src/screens/shell/home/HomeScreen';

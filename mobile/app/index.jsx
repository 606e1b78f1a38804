export { StartScreen as default } from '../src/screens/root/StartScreen';

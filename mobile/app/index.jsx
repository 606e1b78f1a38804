export { StartScreen as default } from '../src/screens/shell/StartScreen';

export { DeskScreen as default } from '../../../src/screens/stays/DeskScreen';

export { DeskScreen as default } from '../../../src/screens/desk/DeskScreen';

export { MenuScreen as default } from '../../../src/screens/menu/MenuScreen';

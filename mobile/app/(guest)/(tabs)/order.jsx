export { MenuScreen as default } from '../../../src/screens/orders/menu/MenuScreen';

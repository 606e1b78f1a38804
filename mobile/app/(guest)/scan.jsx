export { ScanScreen as default } from '../../src/screens/orders/cart/ScanScreen';

export { ScanScreen as default } from '../../src/screens/cart/ScanScreen';

export { CartScreen as default } from '../../src/screens/orders/cart/CartScreen';

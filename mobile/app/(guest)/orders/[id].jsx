export { OrderScreen as default } from '../../../src/screens/orders/OrderScreen';

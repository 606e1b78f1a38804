export { ChargesScreen as default } from '../../src/screens/orders/ChargesScreen';

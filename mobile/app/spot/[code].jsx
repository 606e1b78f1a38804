export { TagLinkScreen as default } from '../../src/screens/orders/cart/TagLinkScreen';

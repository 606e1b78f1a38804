export { TagLinkScreen as default } from '../../src/screens/cart/TagLinkScreen';

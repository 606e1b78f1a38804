export { CardLinkScreen as default } from '../src/screens/identity/CardLinkScreen';

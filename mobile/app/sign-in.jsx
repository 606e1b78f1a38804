export { CardLinkScreen as default } from '../src/screens/signIn/CardLinkScreen';

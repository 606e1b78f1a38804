export { ContactScreen as default } from '../../src/screens/shell/profile/ContactScreen';

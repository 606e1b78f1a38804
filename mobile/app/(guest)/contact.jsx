export { ContactScreen as default } from '../../src/screens/identity/ContactScreen';

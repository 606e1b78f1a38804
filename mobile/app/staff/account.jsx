export { AccountScreen as default } from '../../src/screens/identity/AccountScreen';

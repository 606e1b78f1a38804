export { AccountScreen as default } from '../../src/screens/signIn/AccountScreen';

export { SignInScreen as default } from '../../src/screens/identity/SignInScreen';

export { EmailSignInScreen as default } from '../../src/screens/identity/EmailSignInScreen';

export { EmailSignInScreen as default } from '../../src/screens/signIn/EmailSignInScreen';

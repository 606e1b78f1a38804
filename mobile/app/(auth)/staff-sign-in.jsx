export { StaffSignInScreen as default } from '../../src/screens/signIn/StaffSignInScreen';

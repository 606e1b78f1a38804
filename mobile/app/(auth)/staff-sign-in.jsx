export { StaffSignInScreen as default } from '../../src/screens/identity/StaffSignInScreen';

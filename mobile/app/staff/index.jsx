export { StaffHomeScreen as default } from '../../src/screens/staffHome/StaffHomeScreen';

export { StaffHomeScreen as default } from '../../src/screens/shell/staffHome/StaffHomeScreen';

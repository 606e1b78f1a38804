export { StaffLayout as default } from '../../src/screens/staffHome/StaffLayout';

export { StaffThreadScreen as default } from '../../../src/screens/inbox/StaffThreadScreen';

export { StaffThreadScreen as default } from '../../../src/screens/messaging/StaffThreadScreen';

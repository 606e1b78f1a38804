export { StaffThreadScreen as default } from '../../../src/screens/messages/StaffThreadScreen';

export { StayScreen as default } from '../../../../src/screens/desk/StayScreen';

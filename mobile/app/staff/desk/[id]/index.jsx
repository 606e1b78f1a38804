export { StayScreen as default } from '../../../../src/screens/stays/StayScreen';

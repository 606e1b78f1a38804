export { GuestScreen as default } from '../../../../src/screens/stays/GuestScreen';

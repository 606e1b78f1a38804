export { GuestScreen as default } from '../../../../src/screens/desk/GuestScreen';

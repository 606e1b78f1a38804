export { MyBookingsScreen as default } from '../../../src/screens/bookings/MyBookingsScreen';

export { BookingScreen as default } from '../../../src/screens/bookings/BookingScreen';

export { CalendarScreen as default } from '../../src/screens/bookings/CalendarScreen';

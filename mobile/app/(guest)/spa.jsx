export { SpaScreen as default } from '../../src/screens/bookings/ResourceLists';

export { ExperiencesScreen as default } from '../../src/screens/bookings/ResourceLists';

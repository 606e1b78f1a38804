export { GuestNeedsScreen as default } from '../../../src/screens/dietaryStaff/GuestNeedsScreen';

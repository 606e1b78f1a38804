export { GuestNeedsScreen as default } from '../../../src/screens/dietary/staff/GuestNeedsScreen';

export { GuestNeedsScreen as default } from '../../../src/screens/dietary/GuestNeedsScreen';

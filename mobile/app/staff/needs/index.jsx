export { NeedsListScreen as default } from '../../../src/screens/dietary/staff/NeedsListScreen';

export { NeedsListScreen as default } from '../../../src/screens/dietaryStaff/NeedsListScreen';

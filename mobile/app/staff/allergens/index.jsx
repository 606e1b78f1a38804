export { ReviewListScreen as default } from '../../../src/screens/dietaryStaff/ReviewListScreen';

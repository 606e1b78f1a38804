export { ReviewListScreen as default } from '../../../src/screens/catalogue/review/ReviewListScreen';

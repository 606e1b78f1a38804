export { ReviewScreen as default } from '../../../src/screens/catalogue/review/ReviewScreen';

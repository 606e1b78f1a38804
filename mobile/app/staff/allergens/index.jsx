export { ReviewListScreen as default } from '../../../src/screens/dietary/ReviewListScreen';

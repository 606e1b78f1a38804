export { ReviewScreen as default } from '../../../src/screens/dietary/ReviewScreen';

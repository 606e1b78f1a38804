export { SpecialRequestScreen as default } from '../../src/screens/requests/SpecialRequestScreen';

export { SpecialRequestScreen as default } from '../../src/screens/messaging/SpecialRequestScreen';

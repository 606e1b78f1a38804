export { RestockScreen as default } from '../../src/screens/messaging/RestockScreen';

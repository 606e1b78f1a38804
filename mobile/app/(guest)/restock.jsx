export { RestockScreen as default } from '../../src/screens/requests/RestockScreen';

export { ChargesScreen as default } from '../../src/screens/charges/ChargesScreen';

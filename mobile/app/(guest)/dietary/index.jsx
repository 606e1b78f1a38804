export { PartyScreen as default } from '../../../src/screens/dietary/PartyScreen';

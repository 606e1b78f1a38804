export { RoomChargesScreen as default } from '../../../src/screens/charges/RoomChargesScreen';

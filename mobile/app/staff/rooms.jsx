export { RoomBoardScreen as default } from '../../src/screens/villas/RoomBoardScreen';

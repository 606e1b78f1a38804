export { RoomBoardScreen as default } from '../../src/screens/rooms/RoomBoardScreen';

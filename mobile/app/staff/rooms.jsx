export { RoomBoardScreen as default } from '../../src/screens/messaging/RoomBoardScreen';

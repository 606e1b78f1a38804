export { BoardScreen as default } from '../../src/screens/board/BoardScreen';

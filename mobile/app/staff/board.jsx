export { BoardScreen as default } from '../../src/screens/orders/board/BoardScreen';

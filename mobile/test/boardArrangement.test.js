import { arrange, follow, isGap, shareLanes, tidy } from '../src/screens/orders/board/arrangement';

const ticket = (orderNumber, status = 'placed') => ({
  id: orderNumber,
  orderNumber,
  status,
  dueAt: '2027-03-10T04:00:00.000Z',
});
const drawn = ({ slots }) => slots.map((slot) => (isGap(slot) ? '_' : slot.key));

test('a ticket that leaves keeps its gap until a tidy, and a cancelled one for longer', () => {
  const board = follow(
    arrange([ticket(1), ticket(2), ticket(3)]),
    { tickets: [ticket(1, 'accepted'), ticket(3)], finished: [ticket(2, 'cancelled')] },
    0,
  );
  expect(drawn(board)).toEqual(['_', '_', '3 placed', '1 accepted']);
  expect(drawn(tidy(board, 3000))).toEqual(['1 accepted', '_', '3 placed']);
  expect(drawn(tidy(board, 10_000))).toEqual(['1 accepted', '3 placed']);
});

test.each([
  [
    [1, 0, 0, 0],
    [1, 1, 1, 1],
  ],
  [
    [12, 0, 0, 0],
    [4, 0, 0, 0],
  ],
  [
    [12, 0, 2, 0],
    [4, 0, 1, 0],
  ],
  [
    [0, 0, 12, 0],
    [1, 0, 4, 0],
  ],
  [
    [9, 9, 9, 20],
    [1, 1, 1, 2],
  ],
])('columns of %j tickets are %j wide on a tablet', (counts, lanes) => {
  expect(shareLanes(counts, 1148)).toEqual(lanes);
});

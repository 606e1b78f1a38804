import { APPEARING_MS, createSteadiness, SHIFTING_MS } from '../src/components/steady/steadiness';

const SIZE = 44;
const at = (y) => ({ x: 10, y });

let now, steadiness;
beforeEach(() => {
  now = 0;
  steadiness = createSteadiness(() => now);
});

function show(offsetTop, offsetParent = null) {
  const node = { offsetLeft: 0, offsetTop, offsetWidth: SIZE, offsetHeight: SIZE, offsetParent };
  node.getBoundingClientRect = () => {
    const top = node.offsetTop + (offsetParent?.offsetTop ?? 0);
    return { left: 0, right: SIZE, top, bottom: top + SIZE };
  };
  const control = { node };
  steadiness.controls.add(control);
  steadiness.survey();
  return control;
}

function expectHeldFor(milliseconds, control, point) {
  steadiness.survey();
  now += milliseconds - 1;
  expect(steadiness.admits(control, point)).toBe(false);
  now += 1;
  expect(steadiness.admits(control, point)).toBe(true);
}

test('a new control waits for a finger, but not for a key', () => {
  const control = show(0);
  expect(steadiness.admits(control, null)).toBe(true);
  expectHeldFor(APPEARING_MS, control, at(10));
});

test('a control that its card carried elsewhere waits, and its still neighbour does not', () => {
  const card = { offsetLeft: 0, offsetTop: 200 };
  const [still, carried] = [show(0), show(0, card)];
  now += APPEARING_MS;
  card.offsetTop = 100;
  steadiness.survey();
  expect(steadiness.admits(still, at(10))).toBe(true);
  expectHeldFor(SHIFTING_MS, carried, at(110));
});

test('a nudged control answers where it already stood', () => {
  const control = show(0);
  now += APPEARING_MS;
  control.node.offsetTop = 20;
  steadiness.survey();
  expect(steadiness.admits(control, at(60))).toBe(false);
  expect(steadiness.admits(control, at(30))).toBe(true);
});

test('a control that changes its meaning under the finger waits', () => {
  const control = show(0);
  now += APPEARING_MS;
  expect(steadiness.admits(control, at(10))).toBe(true);
  control.meaning = 'Undo';
  expectHeldFor(SHIFTING_MS, control, at(10));
});

test('what a closing sheet uncovers waits', () => {
  const [beneath, done] = [show(0), show(0)];
  now += APPEARING_MS;
  expect(steadiness.admits(done, at(10))).toBe(true);
  steadiness.controls.delete(done);
  expectHeldFor(SHIFTING_MS, beneath, at(10));
});

test('a control on a covered screen is not measured, and is watched again once it shows', () => {
  const control = show(0);
  now += APPEARING_MS;
  const readTop = jest.fn(() => 200);
  let isHidden = true;
  Object.defineProperty(control.node, 'offsetTop', { get: readTop });
  control.node.closest = () => isHidden;
  steadiness.survey();
  expect(readTop).not.toHaveBeenCalled();

  isHidden = false;
  expect(steadiness.survey()).toEqual([]);
  readTop.mockReturnValue(400);
  expectHeldFor(SHIFTING_MS, control, at(410));
});

// Nothing moves under a finger: a control that has just appeared or shifted takes no tap for a moment.

// Nobody can aim at something sooner than this after it appears.
export const APPEARING_MS = 300;
// Long enough for a double tap, and for a hand already on its way to notice and stop.
export const SHIFTING_MS = 600;
const FINGER_LINGERS_MS = 3000;
const UNNOTICED_SHIFT = 4;

const contains = ({ left, top, right, bottom }, { x, y }) =>
  left <= x && x <= right && top <= y && y <= bottom;

const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** On a screen that a browser keeps in the page, hidden behind another. */
const isCovered = (node) => Boolean(node?.closest?.('[data-covered]'));

/** Where layout put `node`. Scrolling and animation don't change it. */
function placeOf(node, known) {
  if (!node) return { x: 0, y: 0 };
  if (!known.has(node)) {
    const { x, y } = placeOf(node.offsetParent, known);
    known.set(node, { x: x + node.offsetLeft, y: y + node.offsetTop });
  }
  return known.get(node);
}

/**
 * Watches `controls`, each `{node, meaning}`. Call `survey` after anything may have moved, and ask
 * `admits` at each tap.
 */
export function createSteadiness(now = () => performance.now()) {
  const controls = new Set();
  const seen = new WeakMap();
  let finger = null;

  const isSettling = (control) => seen.get(control)?.until > now();

  const isUnderFinger = ({ node }) =>
    finger !== null &&
    now() - finger.at < FINGER_LINGERS_MS &&
    contains(node.getBoundingClientRect(), finger.point);

  /** `from` is where it stood before it shifted, if that is all that happened to it. */
  function hold(control, milliseconds, from = null) {
    const state = seen.get(control);
    state.from = isSettling(control) ? from && state.from : from;
    state.until = Math.max(state.until, now() + milliseconds);
  }

  function follow(control, place) {
    const { meaning } = control;
    const before = seen.get(control);
    seen.set(control, { until: 0, ...before, place, meaning });
    if (!before || before.meaning !== meaning)
      hold(control, isUnderFinger(control) ? SHIFTING_MS : APPEARING_MS);
    else if (before.place && distance(place, before.place) > UNNOTICED_SHIFT)
      hold(control, SHIFTING_MS, before.place);
  }

  /** Nobody sees it move, and finding its place is most of a survey's cost. */
  function loseTrackOf(control) {
    if (seen.has(control)) seen.set(control, { until: 0, meaning: seen.get(control).meaning });
  }

  /** What was tapped has gone, as a sheet does, and leaves something else under the finger. */
  function holdUncovered() {
    if (!finger?.control || (controls.has(finger.control) && seen.has(finger.control))) return;
    finger.control = null;
    for (const control of controls)
      if (seen.get(control)?.place && isUnderFinger(control)) hold(control, SHIFTING_MS);
  }

  function wasAlreadyAt(control, { x, y }) {
    const { from, place } = seen.get(control);
    if (!from) return false;
    const point = { x: x + place.x - from.x, y: y + place.y - from.y };
    return contains(control.node.getBoundingClientRect(), point);
  }

  /** It shifted so little that most of it is where it was. */
  function isNudged(control) {
    const { from, place } = seen.get(control);
    return (
      Boolean(from) &&
      Math.abs(place.x - from.x) < control.node.offsetWidth / 2 &&
      Math.abs(place.y - from.y) < control.node.offsetHeight / 2
    );
  }

  return {
    controls,

    /** Returns each control that has just come to a new place, with the milliseconds that it has left. */
    survey() {
      const known = new Map();
      for (const control of controls) {
        if (isCovered(control.node)) loseTrackOf(control);
        else if (control.node?.offsetWidth > 0) follow(control, placeOf(control.node, known));
        else seen.delete(control);
      }
      holdUncovered();
      return [...controls]
        .filter((control) => isSettling(control) && !isNudged(control))
        .map((control) => [control, seen.get(control).until - now()]);
    },

    /** A key or a screen reader names its control, so it has no `point` and is never refused. */
    admits(control, point) {
      if (!point) return true;
      if (isSettling(control) && !wasAlreadyAt(control, point)) return false;
      finger = { control, point, at: now() };
      return true;
    },
  };
}

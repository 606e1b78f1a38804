import { createSteadiness } from './steadiness';

export const steadiness = createSteadiness();

let marked = new Set();
let timer;

// Marked on the element itself, because drawing every control again twice would cost more than the change did.
function mark({ node, disabled }, isArriving) {
  node?.toggleAttribute('data-arriving', isArriving);
  if (isArriving || disabled) node?.setAttribute('aria-disabled', 'true');
  else node?.removeAttribute('aria-disabled');
}

function survey() {
  const settling = steadiness.survey();
  const before = marked;
  marked = new Set(settling.map(([control]) => control));
  for (const control of before) if (!marked.has(control)) mark(control, false);
  for (const control of marked) mark(control, true);

  clearTimeout(timer);
  if (marked.size > 0) timer = setTimeout(survey, Math.min(...settling.map(([, left]) => left)));
}

new MutationObserver(survey).observe(document.body, {
  subtree: true,
  childList: true,
  characterData: true,
  attributeFilter: ['class', 'style', 'data-covered'],
});
window.addEventListener('resize', survey);
document.fonts.addEventListener('loadingdone', survey);

// The observer sees every change, so nothing need report one.
export function surveySoon() {}
export const reportsLayout = null;

/** A click made by a key has a `detail` of 0. */
export const pointOf = ({ detail, clientX: x, clientY: y }) => (detail === 0 ? null : { x, y });

import { createSteadiness } from './steadiness';

export const steadiness = createSteadiness();

let isDue = false;

export function surveySoon() {
  if (isDue) return;
  isDue = true;
  queueMicrotask(() => {
    isDue = false;
    steadiness.survey();
  });
}

/** A phone tells only the view that moved within its parent, so the kit's containers all report. */
export const reportsLayout = { onLayout: surveySoon };

export function pointOf(event) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  return x === undefined ? null : { x, y };
}

// A browser gives keys to a real button, but none to an element that only has a role.
const STEPS = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

function pressOnSpaceOrEnter(event) {
  if (![' ', 'Enter'].includes(event.key)) return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

function moveOnArrows(event) {
  const { key, currentTarget: current } = event;
  const group = current.closest('[role=radiogroup], [role=tablist]');
  if (!STEPS[key] || !group || event.altKey || event.metaKey) return pressOnSpaceOrEnter(event);

  event.preventDefault();
  const choices = [...group.querySelectorAll('[role=radio], [role=tab]')].filter(
    (choice) => choice.tabIndex >= 0,
  );
  const next = choices.at((choices.indexOf(current) + STEPS[key]) % choices.length);
  next.focus();
  if (group.matches('[role=radiogroup]:not([data-closes-on-choice])')) next.click();
}

/** Arrows choose the next radio, unless its group has `dataSet={{ closesOnChoice: true }}`. */
export const keysFor = {
  checkbox: pressOnSpaceOrEnter,
  switch: pressOnSpaceOrEnter,
  radio: moveOnArrows,
  tab: moveOnArrows,
};

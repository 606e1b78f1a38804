// An inverted list is drawn upside down, so the browser's own keys would scroll it backwards.
const LINE = 40;

function onKeyDown(event) {
  const { currentTarget: list, key, shiftKey } = event;
  const page = list.clientHeight - LINE;
  const up = {
    ArrowUp: LINE,
    ArrowDown: -LINE,
    PageUp: page,
    PageDown: -page,
    Home: list.scrollHeight,
    End: -list.scrollHeight,
    ' ': event.target === list && (shiftKey ? page : -page),
  }[key];
  // A photo that is open full size sends its keys here too, though it is outside the list.
  if (!up || !list.contains(event.target)) return;
  event.preventDefault();
  list.scrollTop += up;
}

export const invertedScrolling = { onKeyDown };

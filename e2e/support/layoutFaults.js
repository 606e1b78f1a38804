// These run inside the page, so each stands alone.

/** Words that are cut off, split across lines, or never meant for a reader. */
export function findLayoutFaults() {
  const LONGEST_PLAIN_WORD = 14;
  const DEVELOPERS_WORDS =
    /\b(undefined|NaN|null)\b|\[object|\{\{|^[a-z]+(\.(?!csv$|xlsx$)[a-z]\w+)+$/;
  // Chinese, Japanese and Korean may wrap between any two letters, so each is a word.
  const WORDS =
    /[\p{sc=Latin}\p{sc=Cyrillic}\d]+(?:[.,]\d+)*|[\p{sc=Han}\p{scx=Kana}\p{sc=Hira}\p{sc=Hang}]/gu;
  const topLayer = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;

  function isCutOff(box, element) {
    for (let frame = element; frame; frame = frame.parentElement) {
      const { overflowX, overflowY, textOverflow, webkitLineClamp } = getComputedStyle(frame);
      const scrolls = [overflowX, overflowY].some((overflow) => /auto|scroll/.test(overflow));
      if (textOverflow === 'ellipsis' || webkitLineClamp !== 'none') return false;
      if (/auto|scroll/.test(overflowX)) return false;
      if (overflowX === 'visible') continue;
      const { left, right, top, bottom } = frame.getBoundingClientRect();
      if (box.left < left - 1 || box.right > right + 1) return true;
      if (scrolls) return false;
      const middle = (box.top + box.bottom) / 2;
      if (middle < top || middle > bottom) return true;
    }
    return false;
  }

  const faults = new Set();
  const texts = document.createTreeWalker(topLayer, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { data: text, parentElement: element } = texts.currentNode;
    const isSeen = element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    if (!isSeen || element.closest('[aria-hidden=true]')) continue;
    if (DEVELOPERS_WORDS.test(text)) faults.add(`not for a reader: ${text}`);
    for (const { 0: word, index } of text.matchAll(WORDS)) {
      const range = new Range();
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
      if (lines.size > 1 && word.length <= LONGEST_PLAIN_WORD) faults.add(`split: ${word}`);
      if (isCutOff(range.getBoundingClientRect(), element)) faults.add(`cut off: ${text}`);
    }
  }
  return [...faults];
}

/** Draws text as a phone does at its largest setting: up to each text's own limit. */
export function enlargeText() {
  // The web drops the limit, so it is read from the components that React now has on screen.
  const limits = new Map();
  function noteLimits(first, inherited) {
    for (let fiber = first; fiber; fiber = fiber.sibling) {
      const limit = fiber.memoizedProps?.maxFontSizeMultiplier ?? inherited;
      limits.set(fiber.stateNode, limit);
      noteLimits(fiber.child, limit);
    }
  }
  const root = document.getElementById('root');
  if (!root) return; // A page to print.
  const rootKey = Object.keys(root).find((key) => key.startsWith('__reactContainer'));
  noteLimits(root[rootKey].stateNode.current, 1);

  const rules = [...document.querySelectorAll('[dir=auto], [dir=auto] span')].map(
    (element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const larger = (size) => `${parseFloat(size) * limits.get(element)}px !important`;
      element.dataset.enlarged = index;
      return `[data-enlarged="${index}"] { font-size: ${larger(fontSize)}; line-height: ${larger(lineHeight)} }`;
    },
  );
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(rules.join('\n'));
  document.adoptedStyleSheets = [sheet];
}

export function restoreText() {
  document.adoptedStyleSheets = [];
  for (const element of document.querySelectorAll('[data-enlarged]')) {
    delete element.dataset.enlarged;
  }
}

/** How much taller the window must be to show all that scrolls. */
export function heightOutOfSight() {
  const scrolling = [...document.querySelectorAll('div')].filter((element) =>
    /auto|scroll/.test(getComputedStyle(element).overflowY),
  );
  return Math.max(0, ...scrolling.map((element) => element.scrollHeight - element.clientHeight));
}

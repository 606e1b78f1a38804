import { expect } from './index.js';

const MOST_STOPS = 60;

/** Tabs until `target` has the focus, as someone with no pointer would. */
export async function reach(target) {
  await expect(target).toBeVisible();
  for (let stops = 0; stops < MOST_STOPS; stops += 1) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await target.page().keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

export async function reachAndPress(target, key = 'Enter') {
  await reach(target);
  await target.page().keyboard.press(key);
}

export async function reachAndType(target, text) {
  await reach(target);
  await target.page().keyboard.type(text);
}

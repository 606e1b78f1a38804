import { button, checkAccess, expect, look, shown } from './index.js';
import { helloHeardBy } from './pages.js';

// With no answer from /health the app is offline, and with none from /resort it draws no route.
const EVERY_SCREENS_DATA = /^\/(?!app|health|resort)/;
export const SERVER_ERROR = {
  status: 500,
  json: { error: 'server_error', message: 'Something went wrong on our side. Please try again' },
};

/** A device that has saved nothing, whose `slow` calls wait for `answer(reply)`, or `answer()` for the real one. */
export async function openWithSlowApi(resort, who, slow = EVERY_SCREENS_DATA) {
  const page = await resort.open(who, { path: '/icon-192.png' });
  await page.addInitScript(() => indexedDB.deleteDatabase('keyval-store'));
  let held, release, reply;
  // A page that is being left can no longer be asked.
  const isMended = () => page.evaluate(() => window.isMended).catch(() => false);
  await page.route(
    (url) => slow.test(url.pathname),
    async (route) => {
      await held;
      const standIn = reply && !(await isMended()) && reply;
      await (standIn ? route.fulfill(standIn) : route.fallback());
    },
  );

  return {
    page,
    async visit(path) {
      held = new Promise((resolve) => (release = resolve));
      // The hello has the app fetch everything again, so a late one would replace a failed screen.
      await Promise.all([helloHeardBy(page), page.goto(`${resort.url}/app${path}`)]);
    },
    answer(replacement) {
      reply = replacement;
      release();
    },
    /** Until the tap, whatever the app fetches of its own accord goes on failing. */
    answerFromNextTap: () =>
      page.evaluate(() => window.addEventListener('click', () => (window.isMended = true), true)),
  };
}

/** Each of `routes`, a path and what it shows once loaded, waits, fails and recovers. */
export async function checkWaitingRoutes({ page, visit, answer, answerFromNextTap }, routes) {
  for (const [index, [path, loaded]] of Object.entries(routes).entries()) {
    const name = `state${path.replaceAll(/[\da-f-]{36}/g, 'one').replaceAll(/\W/g, '-')}`;
    // The states are drawn by one part, so their layout is checked once for each device.
    const check = index === 0 || process.env.PICTURES ? look : checkAccess;
    const retry = button(page, 'Try again').first();

    await visit(path);
    await expect(page.getByRole('progressbar', { name: 'Loading' }).first(), path).toBeVisible();
    await checkAccess(page);

    answer(SERVER_ERROR);
    await expect(retry, path).toBeVisible();
    await expect(page.getByRole('progressbar'), path).toHaveCount(0);
    await expect(shown(page, /· (0|…)$/), `${path} gives no false count`).toHaveCount(0);
    await check(page, name);

    await answerFromNextTap();
    await retry.click();
    await expect(shown(page, loaded).first(), path).toBeVisible();
    await expect(retry, path).toBeHidden();
  }
}

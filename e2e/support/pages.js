import { authenticate } from '../../server/controllers/signIn/sessions.js';

export const SIZES = {
  small: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1080, height: 810 },
};

/** The browser storage of a device on which `who` has signed in. */
async function signedInState(resort, who) {
  const { token } = await resort.as(who);
  const actor = await authenticate(resort.ctx, token, { evenAfterStay: true });
  const { type: role, id, name, department, isAdmin } = actor;
  const value = JSON.stringify({ token, person: { role, id, name, department, isAdmin } });
  return {
    cookies: [],
    origins: [{ origin: resort.url, localStorage: [{ name: 'concierge.session', value }] }],
  };
}

/** The first frame is the hello, and every event after it reaches the page. */
export const helloHeardBy = (page) =>
  new Promise((resolve) => page.on('websocket', (socket) => socket.once('framereceived', resolve)));

/**
 * A page in a browser context of its own. Whatever should fail the test is added to `faults`.
 * `untilLive` waits for its socket.
 */
export async function openPage({ browser, resort, faults }, who, options = {}) {
  const { path = '/', size = 'phone', language = 'en', untilLive, ...contextOptions } = options;
  const context = await browser.newContext({
    viewport: SIZES[size],
    locale: language,
    // Far from the resort's, so that a time shown by the device's clock is caught.
    timezoneId: 'America/Los_Angeles',
    // Requests that pass through a service worker cannot be routed by a test.
    serviceWorkers: 'block',
    storageState: who ? await signedInState(resort, who) : undefined,
    ...contextOptions,
  });
  await context.route(
    (url) => url.origin !== resort.url,
    (route) => {
      faults.push(`A request left the resort's server: ${route.request().url()}`);
      return route.abort();
    },
  );

  const page = await context.newPage();
  page.on('pageerror', (error) => faults.push(error.stack || String(error)));
  page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) faults.push(message.text());
  });
  page.on('request', (request) => {
    if (request.url() === `${resort.url}/diagnostics`) faults.push(`Crash: ${request.postData()}`);
  });
  await Promise.all([untilLive && helloHeardBy(page), page.goto(`${resort.url}/app${path}`)]);
  return page;
}

/** The text that the app has saved under `key` in the page's browser, or null. */
export const keptOn = (page, key) =>
  page.evaluate(async (name) => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('keyval-store'));
    return (await resultOf(database.transaction('keyval').objectStore('keyval').get(name))) ?? null;
  }, key);

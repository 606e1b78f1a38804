// Safari's engine, through WebKitGTK's own WebDriver. Playwright drives only its patched WebKit.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect } from '@playwright/test';

const PATIENCE = { timeout: 60_000 };

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Runs in the page: the enabled control whose accessible name matches, once nothing covers it. */
function controlNamed(pattern) {
  // Icons are private-use letters.
  const nameOf = (control) =>
    control.ariaLabel ?? control.innerText.replace(/[\s\p{Co}]+/gu, ' ').trim();
  function isOnTop(control) {
    const { x, y, width, height } = control.getBoundingClientRect();
    return control.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  }
  // Only if it must: centring a control that stands on half a pixel moves it by one every time.
  function isWithinReach(control) {
    if (!isOnTop(control)) control.scrollIntoView({ block: 'center' });
    return isOnTop(control);
  }
  return [...document.querySelectorAll('button, input, textarea, [role=tab], [role=radio]')]
    .filter((control) => new RegExp(pattern).test(nameOf(control)))
    .find((control) => control.ariaDisabled !== 'true' && isWithinReach(control));
}

/** A browser with storage of its own, closed when the test `t` ends. */
export async function openWebKit(t, url) {
  const port = await freePort();
  const driver = spawn('WebKitWebDriver', ['--host=127.0.0.1', `--port=${port}`], {
    stdio: 'ignore',
  });
  let session = '';
  t.after(() => call('DELETE', '').finally(() => driver.kill()));

  async function call(method, path, body) {
    const address = `http://127.0.0.1:${port}${session}${path}`;
    const reply = await fetch(address, { method, body: JSON.stringify(body) });
    const { value } = await reply.json();
    if (!reply.ok) throw new Error(`${method} ${path}: ${value.error}. ${value.message}`);
    return value;
  }
  const run = (work, ...args) =>
    call('POST', '/execute/sync', { script: `return (${work})(...arguments)`, args });
  const words = () => run(() => document.body.innerText);

  async function actOn(name, action, body = {}) {
    let control;
    let place;
    await expect(async () => {
      control = await run(controlNamed, name.source);
      if (!control) throw new Error(`No control named ${name} among:\n${await words()}`);
      const lastPlace = place;
      place = await run((found) => JSON.stringify(found.getBoundingClientRect()), control);
      expect(place, `${name} is still moving`).toBe(lastPlace);
    }).toPass(PATIENCE);
    await call('POST', `/element/${Object.values(control)[0]}/${action}`, body);
  }

  await expect(() => call('GET', '/status')).toPass(PATIENCE);
  session = `/session/${(await call('POST', '/session', { capabilities: {} })).sessionId}`;
  await call('POST', '/url', { url });

  return {
    press: (name) => actOn(name, 'click'),
    type: (name, text) => actOn(name, 'value', { text }),
    sees: (text) => expect.poll(words, PATIENCE).toContain(text),
    go: (address) => call('POST', '/url', { url: address }),
    back: () => call('POST', '/back', {}),
    reload: () => call('POST', '/refresh', {}),
  };
}

import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';

const LONGEST_DELAY_MS = 25;

/**
 * A loopback proxy to `url` that mistreats some of what crosses it, in either direction: it cuts
 * the connection part-way through a chunk, goes silent without closing, or delays.
 */
export async function startBadProxy(url, { seed }) {
  const dice = fc.sample(fc.noBias(fc.nat(99)), { seed, numRuns: 5000 });
  const faults = { cut: 0, dropped: 0, delayed: 0 };
  const sockets = new Set();
  let rolls = 0;

  async function carry(from, to) {
    let silent = false;
    for await (const chunk of from) {
      const roll = dice[(rolls += 1) % dice.length];
      if (silent) continue;
      if (roll < 10) {
        faults.cut += 1;
        to.write(chunk.subarray(0, chunk.length / 2));
        return;
      }
      if (roll < 14) {
        faults.dropped += 1;
        silent = true;
        continue;
      }
      if (roll < 50) {
        faults.delayed += 1;
        await sleep(roll % LONGEST_DELAY_MS);
      }
      to.write(chunk);
    }
  }

  const proxy = createServer(async (client) => {
    const pair = [client, connect(new URL(url).port, '127.0.0.1')];
    for (const socket of pair) sockets.add(socket.on('error', () => {}));
    await Promise.race([carry(pair[0], pair[1]), carry(pair[1], pair[0])]).catch(() => {});
    for (const socket of pair) sockets.delete(socket.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    faults,
    stop() {
      proxy.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}

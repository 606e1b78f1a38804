import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A phone's way to the server at `url`, which a test can take away and give back. */
export async function startSignal(url) {
  const sockets = new Set();
  let isLost = false;

  const relay = createServer((phone) => {
    if (isLost) return phone.destroy();
    const server = connect(new URL(url).port, '127.0.0.1');
    for (const socket of [phone, server]) sockets.add(socket.on('error', () => {}));
    phone.pipe(server).pipe(phone);
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');

  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    lose() {
      isLost = true;
      sockets.forEach((socket) => socket.destroy());
    },
    regain: () => void (isLost = false),
  };
}

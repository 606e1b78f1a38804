import { WebSocket, WebSocketServer } from 'ws';

import { admit } from '../middleware/admit.js';
import { refuseOnStream, toRefusal } from '../middleware/errors.js';
import { notFound } from '../refusal.js';
import { signedIn } from '../routes/roles.js';
import { answerFrame } from './clientEvents.js';
import { createHub } from './hub.js';

const LARGEST_FRAME_BYTES = 64 * 1024;
const MOST_UNREAD_BYTES = 4 * 1024 * 1024;
const MOST_SOCKETS_PER_SESSION = 10;
const HEARTBEAT_MS = 30_000;
const CLOSE_TIMEOUT_MS = 1000;

const GOING_AWAY = 1001;
const TRY_AGAIN = 1013;
const TOO_MANY_SOCKETS = 4429;

/** Serves `/ws` on this HTTP server. */
export async function serveSockets(http, ctx) {
  const hub = await createHub(ctx);
  const upgrades = new WebSocketServer({
    noServer: true,
    maxPayload: LARGEST_FRAME_BYTES,
    closeTimeout: CLOSE_TIMEOUT_MS,
  });
  const clients = new Set();

  function connect(socket, token, since) {
    const client = {
      socket,
      token,
      answeredPing: true,
      isOpen: () => socket.readyState === WebSocket.OPEN,
      // One that falls too far behind is dropped; it replays what it missed when it is back.
      send: (frame) =>
        socket.bufferedAmount > MOST_UNREAD_BYTES ? socket.terminate() : socket.send(frame),
      end: (refusal) => socket.close(4000 + refusal.status, refusal.error),
    };

    // The oldest gives way, since on weak Wi-Fi it is most likely dead already.
    const siblings = [...clients].filter((other) => other.token === token && other.isOpen());
    if (siblings.length >= MOST_SOCKETS_PER_SESSION)
      siblings[0].socket.close(TOO_MANY_SOCKETS, 'too_many_sockets');
    clients.add(client);

    let turn = hub.join(client, since).catch(() => socket.close(TRY_AGAIN));
    socket.on('message', (bytes) => {
      // Frames are answered in order, and no more are read meanwhile.
      socket.pause();
      const mine = (turn = turn.then(async () => {
        const answer = client.isOpen() && (await answerFrame(ctx, { token, bytes, hub }));
        if (answer) client.send(JSON.stringify(answer));
        if (turn === mine) socket.resume();
      }));
    });
    socket.on('pong', () => (client.answeredPing = true));
    socket.on('error', (err) => ctx.log.debug({ err }, 'a socket broke'));
    socket.on('close', () => {
      clients.delete(client);
      hub.leave(client);
    });
  }

  http.on('upgrade', async (req, stream, head) => {
    stream.on('error', () => stream.destroy());
    try {
      const [path, query] = req.url.split('?');
      if (path !== '/ws') throw notFound();
      const { token, since } = Object.fromEntries(new URLSearchParams(query));
      await admit(ctx, { method: 'GET', allow: signedIn }, token);
      upgrades.handleUpgrade(req, stream, head, (socket) =>
        connect(socket, token, since ? Math.trunc(since) : undefined),
      );
    } catch (error) {
      refuseOnStream(stream, toRefusal(error, ctx.log));
    }
  });

  const heartbeat = setInterval(() => {
    hub.review(clients);
    for (const client of clients) {
      if (!client.answeredPing) client.socket.terminate();
      client.answeredPing = false;
      client.socket.ping();
    }
  }, ctx.settings.heartbeatMs ?? HEARTBEAT_MS).unref();

  return {
    close() {
      clearInterval(heartbeat);
      upgrades.close();
      for (const { socket } of clients) socket.close(GOING_AWAY);
      return hub.close();
    },
  };
}

import { once } from 'node:events';

import supertest from 'supertest';
import { WebSocket } from 'ws';

const WAIT_MS = 10_000;

/** An open socket that has had its `hello`, and keeps every frame in `frames`. */
async function openSocket(url, token, since) {
  const socket = new WebSocket(
    `${url.replace('http', 'ws')}/ws?token=${token}${since === undefined ? '' : `&since=${since}`}`,
  );
  const frames = [];
  const taken = new Set();
  socket.on('message', (bytes) => frames.push(JSON.parse(bytes)));
  const closed = new Promise((resolve) => socket.on('close', resolve));

  /** The first frame of this type that no earlier `next` returned. */
  async function next(type, matches = () => true) {
    const signal = AbortSignal.timeout(WAIT_MS);
    for (;;) {
      const frame = frames.find(
        (each) => each.type === type && !taken.has(each) && matches(each.data),
      );
      if (frame) {
        taken.add(frame);
        return frame;
      }
      await once(socket, 'message', { signal }).catch((cause) => {
        throw signal.aborted
          ? new Error(`No ${type} came; heard ${frames.map((each) => each.type)}`)
          : cause;
      });
    }
  }

  const send = (type, data) => socket.send(JSON.stringify({ type, data }));
  const hello = (await next('hello')).data;
  return { raw: socket, hello, frames, next, send, closed, close: () => socket.close() };
}

/** `get`, `post`, `patch` and `delete` give supertest requests; `socket(since?)` opens `/ws`. */
export function createClient(url, token) {
  const call = (method) => (path, body) => {
    const request = supertest(url)[method](path);
    if (token) request.auth(token, { type: 'bearer' });
    return body === undefined ? request : request.send(body);
  };
  return {
    token,
    get: call('get'),
    post: call('post'),
    patch: call('patch'),
    put: call('put'),
    delete: call('delete'),
    socket: (since) => openSocket(url, token, since),
  };
}

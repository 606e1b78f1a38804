// The access matrix's rows, whose format access.test.js describes, and how to make their calls.

import { readdirSync } from 'node:fs';

import { sampleResort } from './sampleResort.js';
import { startResort } from './startResort.js';

const folder = new URL('../access/', import.meta.url);
const areas = await Promise.all(readdirSync(folder).map((file) => import(new URL(file, folder))));
export const rows = areas.flatMap((area) => area.rows);

export async function overHttp(client, { route, attach }, input) {
  const [method, pattern] = route.split(' ');
  const rest = { ...input };
  const path = pattern.replace(/:(\w+)/g, (_, name) => {
    delete rest[name];
    return encodeURIComponent(input[name]);
  });

  const request = client[method.toLowerCase()](path);
  if (attach) request.field(rest).attach(...attach);
  else if (method === 'GET') request.query(rest);
  else request.send(rest);
  const { ok, body, text } = await request;
  return { outcome: ok ? 'allowed' : body.error, text: text ?? '' };
}

const REFUSED_UPGRADES = { 401: 'signed_out', 403: 'stay_ended' };

export async function overSocket(client, { route }, input) {
  const socket = await client.socket().catch((error) => error);
  if (socket instanceof Error) {
    return { outcome: REFUSED_UPGRADES[socket.message.match(/\d{3}/)], text: '' };
  }
  socket.send(route.split(' ')[1], input);
  // Frames are answered in order, so any refusal comes before the pong.
  socket.send('ping');
  await socket.next('pong');
  socket.close();
  const refusal = socket.frames.find(({ type }) => type === 'error');
  return { outcome: refusal?.data.error ?? 'allowed', text: JSON.stringify(socket.frames) };
}

export async function onFreshResort(row, work) {
  const file = sampleResort();
  row.resort?.(file);
  const resort = await startResort(file);
  await work(resort).finally(resort.stop);
}

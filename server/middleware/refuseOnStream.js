import { STATUS_CODES } from 'node:http';

/** Refuses a request that never reaches Express, in the same shape as one that does. */
export function refuseOnStream(stream, refusal) {
  const head = `HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status]}\r\nConnection: close\r\nContent-Type: application/json`;
  stream.end(`${head}\r\n\r\n${JSON.stringify(refusal)}`, () => stream.destroy());
}

import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

// Brotli's best setting takes seconds over a large menu, and every guest would be waiting for it.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

const encodedByReply = new WeakMap();

async function encode(reply) {
  const identity = Buffer.from(JSON.stringify(reply));
  return {
    etag: `"${createHash('sha256').update(identity).digest('base64url').slice(0, 22)}"`,
    bodies: {
      identity,
      br: await promisify(brotliCompress)(identity, BROTLI),
      gzip: await promisify(gzip)(identity),
    },
  };
}

/** A route's `send` for a reply that many callers share: encoded and compressed once per object. */
export async function sendShared(res, reply, req) {
  if (!encodedByReply.has(reply)) encodedByReply.set(reply, encode(reply));
  const { etag, bodies } = await encodedByReply.get(reply);

  res.setHeader('ETag', `W/${etag}`).setHeader('Cache-Control', 'private, no-cache');
  res.vary('Accept-Encoding');
  // Not `req.fresh`, which is never true for `fetch`: that adds no-cache to a conditional request.
  if (req.headers['if-none-match']?.includes(etag)) return res.status(304).end();

  const encoding = ['br', 'gzip'].find((each) => req.acceptsEncodings(each));
  if (encoding) res.setHeader('Content-Encoding', encoding);
  sendEncoded(res, bodies[encoding ?? 'identity']);
}

/** A route's `send` for a reply that is JSON already. */
export function sendEncoded(res, json) {
  res.setHeader('Content-Type', 'application/json; charset=utf-8').end(json);
}

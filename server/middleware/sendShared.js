import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

// Brotli's best setting takes seconds over a large menu, and every guest would be waiting for it.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

const COMPRESSORS = {
  br: (bytes) => promisify(brotliCompress)(bytes, BROTLI),
  gzip: promisify(gzip),
};

const encodedByReply = new WeakMap();

function encode(reply) {
  const json = Buffer.from(JSON.stringify(reply));
  const etag = `"${createHash('sha256').update(json).digest('base64url').slice(0, 22)}"`;
  return { json, etag, compressed: {} };
}

/** A route's `send` for a reply that many callers share: encoded and compressed once per object. */
export async function sendShared(res, reply, req) {
  if (!encodedByReply.has(reply)) encodedByReply.set(reply, encode(reply));
  const { json, etag, compressed } = encodedByReply.get(reply);

  res.setHeader('ETag', `W/${etag}`).setHeader('Cache-Control', 'private, no-cache');
  res.vary('Accept-Encoding');
  // Not `req.fresh`, which is never true for `fetch`: that adds no-cache to a conditional request.
  if (req.headers['if-none-match']?.includes(etag)) return res.status(304).end();

  const encoding = Object.keys(COMPRESSORS).find((each) => req.acceptsEncodings(each));
  if (!encoding) return sendEncoded(res, json);
  const body = await (compressed[encoding] ??= COMPRESSORS[encoding](json));
  sendEncoded(res.setHeader('Content-Encoding', encoding), body);
}

/** A route's `send` for a reply that is JSON already. */
export function sendEncoded(res, json) {
  res.setHeader('Content-Type', 'application/json; charset=utf-8').end(json);
}

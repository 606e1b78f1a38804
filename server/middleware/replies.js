// The ways a route may `send` JSON.
import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { onceEach } from '@concierge/rules/onceEach';

import { Created } from '../controllers/transaction.js';

// Brotli's best setting takes seconds over a large menu, and every guest would be waiting for it.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };
const COMPRESS = { br: (json) => promisify(brotliCompress)(json, BROTLI), gzip: promisify(gzip) };

/** For a reply that is JSON text already. */
const sendEncoded = (res, json) => res.type('json').end(json);

/** The default. */
export function sendJson(res, reply) {
  if (reply === undefined) return res.status(res.statusCode === 200 ? 204 : res.statusCode).end();
  if (reply instanceof Created) return res.status(201).json(reply.record);
  return res.json(reply);
}

const encode = onceEach((reply) => {
  const json = Buffer.from(JSON.stringify(reply));
  const etag = `"${createHash('sha256').update(json).digest('base64url').slice(0, 22)}"`;
  return { json, etag, compressed: {} };
});

/** For a reply that many callers share: encoded and compressed once per object. */
export async function sendShared(res, reply, req) {
  const { json, etag, compressed } = encode(reply);

  res.setHeader('ETag', `W/${etag}`).setHeader('Cache-Control', 'private, no-cache');
  // Not `req.fresh`, which is never true for `fetch`: that adds no-cache to a conditional request.
  if (req.headers['if-none-match']?.includes(etag)) return res.status(304).end();

  res.vary('Accept-Encoding');
  const encoding = Object.keys(COMPRESS).find((each) => req.acceptsEncodings(each));
  if (!encoding) return sendEncoded(res, json);
  const body = await (compressed[encoding] ??= COMPRESS[encoding](json));
  return sendEncoded(res.setHeader('Content-Encoding', encoding), body);
}

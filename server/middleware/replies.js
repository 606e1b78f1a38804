// The ways a route may `send` JSON.
import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip, gzipSync } from 'node:zlib';

import { Created } from '../controllers/transaction.js';

// The busiest calls answer less than this, and compressing would cost them a third of their speed.
const WORTH_COMPRESSING = 32 * 1024;

// Quicker than making the JSON was, and than a trip to another thread and back.
const QUICKEST = { gzip: (json) => gzipSync(json, { level: 1 }) };

// Brotli's best setting takes seconds over a large menu, and every guest would be waiting for it.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };
const THOROUGH = { br: (json) => promisify(brotliCompress)(json, BROTLI), gzip: promisify(gzip) };

const end = (res, body) =>
  res.setHeader('Content-Type', 'application/json; charset=utf-8').end(body);

/** `compressed` keeps each encoding's bytes, for the next caller of a shared reply. */
async function sendCompressed(res, json, req, compress, compressed = {}) {
  res.vary('Accept-Encoding');
  const encoding = Object.keys(compress).find((each) => req.acceptsEncodings(each));
  if (!encoding) return end(res, json);
  const body = await (compressed[encoding] ??= compress[encoding](json));
  end(res.setHeader('Content-Encoding', encoding), body);
}

/** For a reply that is JSON text already. */
export const sendEncoded = (res, json, req) =>
  json.length < WORTH_COMPRESSING ? end(res, json) : sendCompressed(res, json, req, QUICKEST);

/** The default. */
export function sendJson(res, reply, req) {
  if (reply === undefined) return res.status(res.statusCode === 200 ? 204 : res.statusCode).end();
  if (reply instanceof Created) return sendJson(res.status(201), reply.record, req);
  return sendEncoded(res, JSON.stringify(reply), req);
}

const encodedByReply = new WeakMap();

function encode(reply) {
  const json = Buffer.from(JSON.stringify(reply));
  const etag = `"${createHash('sha256').update(json).digest('base64url').slice(0, 22)}"`;
  return { json, etag, compressed: {} };
}

/** For a reply that many callers share: encoded and compressed once per object. */
export function sendShared(res, reply, req) {
  if (!encodedByReply.has(reply)) encodedByReply.set(reply, encode(reply));
  const { json, etag, compressed } = encodedByReply.get(reply);

  res.setHeader('ETag', `W/${etag}`).setHeader('Cache-Control', 'private, no-cache');
  // Not `req.fresh`, which is never true for `fetch`: that adds no-cache to a conditional request.
  if (req.headers['if-none-match']?.includes(etag)) return res.status(304).end();
  return sendCompressed(res, json, req, THOROUGH, compressed);
}

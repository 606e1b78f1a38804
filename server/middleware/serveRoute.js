import { promisify } from 'node:util';

import express from 'express';

import { admit } from './admit.js';
import { readInput } from './readInput.js';
import { sendJson } from './replies.js';

const readJson = express.json({ limit: '1mb' });

/** The Express handler for one entry of the route table. */
export function serveRoute(base, route) {
  const { method, run, status = 200, send = sendJson } = route;
  const readBody = promisify(route.readBody ?? readJson);

  return async (req, res) => {
    // The body is read only after this, so that strangers can't make us hold an upload.
    const ctx = await admit(base, route, req.headers.authorization?.match(/^Bearer (.+)$/i)?.[1]);
    if (!ctx.actor) ctx.client = { address: req.ip, userAgent: req.headers['user-agent'] };
    ctx.origin = base.settings.publicUrl ?? `${req.protocol}://${req.host}`;

    if (method !== 'GET') await readBody(req, res);
    const sent = method === 'GET' ? req.query : req.body;
    const result = await run(
      ctx,
      readInput(route, sent, req.file ? { ...req.params, file: req.file } : req.params),
    );
    await send(res.status(status), result, req);
  };
}

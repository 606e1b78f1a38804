import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import express from 'express';

import { notFound, Refusal } from '../refusal.js';
import { pageHeaders } from './securityHeaders.js';

const root = fileURLToPath(new URL('../../web', import.meta.url));
const SUFFIXES = { br: '.br', gzip: '.gz' };
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

function sendAsset(req, res, next) {
  // An address with no extension is a screen, and the app finds it.
  const asset = extname(req.path) ? decodeURIComponent(req.path) : '/index.html';
  const encoding = Object.keys(SUFFIXES).find(
    (name) => req.acceptsEncodings(name) && existsSync(join(root, asset + SUFFIXES[name])),
  );
  const headers = {
    'Cache-Control': NAMED_BY_CONTENT.test(asset)
      ? 'public, max-age=31536000, immutable'
      : 'no-cache',
    Vary: 'Accept-Encoding',
    ...(encoding && { 'Content-Encoding': encoding }),
  };

  res
    .type(extname(asset))
    .sendFile(asset + (SUFFIXES[encoding] ?? ''), { root, headers }, (error) => {
      if (!error || res.headersSent) return;
      res.type('json').removeHeader('Content-Encoding');
      next(
        asset === '/index.html'
          ? new Refusal(404, 'not_found', 'The web app is not built. Run “npm run build”')
          : notFound(),
      );
    });
}

export const webApp = express.Router().get('/{*file}', pageHeaders, sendAsset);

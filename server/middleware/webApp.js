import { basename, extname } from 'node:path';
import { fileURLToPath } from 'node:url';

import express from 'express';
import expressStaticGzip from 'express-static-gzip';

import { notFound, Refusal } from '../refusal.js';
import { pageHeaders } from './securityHeaders.js';

const root = fileURLToPath(new URL('../../web', import.meta.url));
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

/** An address with no extension is a screen, and the app finds it. */
function screensToIndex(req, res, next) {
  if (!extname(req.path)) req.url = '/index.html';
  next();
}

function setHeaders(res, file) {
  const isFinal = NAMED_BY_CONTENT.test(basename(file));
  res.set('Cache-Control', isFinal ? 'public, max-age=31536000, immutable' : 'no-cache');
}

function refuseMissing(req) {
  throw req.path === '/index.html'
    ? new Refusal(404, 'not_found', 'web_app_not_built')
    : notFound();
}

const files = expressStaticGzip(root, {
  enableBrotli: true,
  orderPreference: ['br'],
  serveStatic: { setHeaders },
});

export const webApp = express
  .Router()
  // A home screen keeps the address at which it first found the manifest.
  .get('/manifest.json', (req, res) => res.redirect('/resort/manifest'))
  .get('/{*file}', pageHeaders, screensToIndex, files, refuseMissing);

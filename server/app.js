import { constants } from 'node:zlib';

import compression from 'compression';
import cors from 'cors';
import express from 'express';

import { appLinks } from './middleware/appLinks.js';
import { answerErrors } from './middleware/errors.js';
import { dataHeaders } from './middleware/securityHeaders.js';
import { serveRoute } from './middleware/serveRoute.js';
import { webApp } from './middleware/webApp.js';
import { notFound } from './refusal.js';
import { routes } from './routes/index.js';

// Expo's development server is the only other origin that has reason to call us from a browser.
const DEVELOPMENT_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):8081$/;

// Against the defaults, these make a page of orders an eighth larger for a sixth of the work.
const COMPRESSION = {
  threshold: '32kb',
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1, [constants.BROTLI_PARAM_LGWIN]: 18 } },
};

function trustProxies(app, setting) {
  // A count or "true" means the nearest proxies only: anything further out could be forged.
  const hops = { true: 1, false: 0 }[setting] ?? Number(setting);
  try {
    app.set('trust proxy', Number.isInteger(hops) ? hops : setting);
  } catch (cause) {
    throw new Error('TRUST_PROXY: expected a number of proxies, "loopback" or addresses', {
      cause,
    });
  }
}

export function createApp(ctx) {
  const app = express().disable('x-powered-by').disable('etag');
  if (ctx.settings.trustProxy) trustProxies(app, ctx.settings.trustProxy);

  app.use('/app', webApp);
  app.use(dataHeaders, cors({ origin: DEVELOPMENT_ORIGIN }), compression(COMPRESSION));
  for (const route of routes.filter(({ method }) => method !== 'WS')) {
    app[route.method.toLowerCase()](route.path, serveRoute(ctx, route));
  }
  app.use('/.well-known', appLinks(ctx.settings.phoneApp));
  app.get('/', (req, res) => res.redirect('/app/'));
  app.use((req, res, next) => next(notFound()));
  app.use(answerErrors(ctx.log));
  return app;
}

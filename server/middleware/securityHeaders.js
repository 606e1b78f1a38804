import helmet from 'helmet';

// Before version 16, Safari does not count a page's own socket as 'self'.
const ownSocket = ({ host = '' }) =>
  /^[\w.-]+(:\d+)?$/.test(host) ? `ws://${host} wss://${host}` : '';

/** For pages. The scanner's decoder is WebAssembly, and react-native-web styles inline. */
export const pageHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      mediaSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:', ownSocket],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
});

/** For the API, whose replies are data: never run, framed or kept by a shared cache. */
export function dataHeaders(req, res, next) {
  res.setHeader('Content-Security-Policy', "default-src 'none'; frame-ancestors 'none'");
  res.setHeader('X-Content-Type-Options', 'nosniff');
  res.setHeader('Cache-Control', 'no-store');
  next();
}

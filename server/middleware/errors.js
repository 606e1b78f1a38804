import { STATUS_CODES } from 'node:http';

import { invalid, Refusal, tooLarge } from '../refusal.js';

const DISK_FULL = /^(SQLITE_FULL|ENOSPC|53100)$/;
// SQLite's, the network's and PostgreSQL's ways of saying "not now". A restore drops tables.
const DATABASE_AWAY =
  /^(SQLITE_(BUSY|IOERR|CANTOPEN)|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|08...$|57P0.$|42P01$)|connection (terminated|error)|timeout exceeded/i;

/** What to tell the caller about any error. Those that are not the caller's doing are logged. */
export function toRefusal(error, log) {
  if (error instanceof Refusal) return error;
  if (error.type === 'entity.too.large') return tooLarge();
  if (error.status >= 400 && error.status < 500) return invalid('body', 'unreadable_request');

  log.error({ err: error }, 'a call failed');
  if (DISK_FULL.test(error.code)) {
    return new Refusal(507, 'storage_full');
  }
  if (DATABASE_AWAY.test(error.code ?? error.message)) {
    return new Refusal(503, 'unavailable');
  }
  return new Refusal(500, 'server_error');
}

export const answerErrors = (log) => (error, req, res, next) => {
  if (res.headersSent) return next(error);
  const refusal = toRefusal(error, log);
  // The route's pattern, never the address itself, which can hold a code or a token.
  log.debug({ method: req.method, route: req.route?.path, error: refusal.error }, 'refused');
  if (refusal.details.retryAfter) res.set('Retry-After', refusal.details.retryAfter);
  res.status(refusal.status).json(refusal);
};

/** Refuses a request that never reaches Express, in the same shape as one that does. */
export function refuseOnStream(stream, refusal) {
  const head = `HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status]}\r\nConnection: close\r\nContent-Type: application/json`;
  stream.end(`${head}\r\n\r\n${JSON.stringify(refusal)}`, () => stream.destroy());
}

import { createLog } from './log.js';
import { createMailer } from './mail.js';
import { openDatabase } from './models/database/index.js';

/**
 * Opens a resort's database and returns `ctx`, the first argument of every controller:
 *
 *   db             A Kysely to hand to models. It writes only inside a transaction.
 *   database       The engine behind `db`, for transactions, backups and closing.
 *   now()          The time in milliseconds, and the only clock.
 *   settings, dataDir, log
 *   sendMail       Present when there is a way to send mail. `mailStatus.isFailing` says how the last one went.
 *
 * Each call, command or chore adds:
 *
 *   resort         `{name, utcOffset, frontDeskPhone, menuVersion}`, read as the call began.
 *   actor          Who is signed in. A command or a chore has none.
 *                    `{type: 'guest', id, name, sessionId,
 *                      stay: {id, villaId, checkIn, checkOut, status, checkedOutAt}}`
 *                    `{type: 'staff', id, name, sessionId, department, isAdmin}`
 *   guest          Whom the call is for, as `{id, name, stay}`: a guest who is the actor, or the
 *                  one whom staff named, inside `forGuest`.
 *   signInRefusal  Why there is no actor, on a route whose `auth` is 'optional'.
 *   client         `{address, userAgent}` of an HTTP caller who is not signed in.
 *   origin         The server's public address, over HTTP.
 *
 * Inside a transaction it is called `tx`: `db` is the transaction's own, and
 * `announce(type, data, audience)` logs an event that leaves once it commits.
 */
export async function openContext({
  dataDir,
  settings,
  now = () => Date.now(),
  log = createLog(settings.logLevel),
}) {
  const database = await openDatabase({ dataDir, url: settings.databaseUrl, log });
  const mailStatus = { isFailing: false };
  return {
    database,
    db: database.reader,
    dataDir,
    settings,
    now,
    log,
    sendMail: createMailer(settings, mailStatus),
    mailStatus,
    // Declared here because copies that gain fields stay in memory longer: 25 MB more in a rush.
    resort: null,
    actor: null,
    guest: null,
    client: null,
    origin: null,
    announce: null,
  };
}

import { createLog } from './log.js';
import { createMailer } from './mail.js';
import { openDatabase } from './models/database/index.js';

/**
 * Opens a resort's database and returns what every controller receives. A request adds `resort`,
 * `actor` and `client`; a transaction swaps `db` and adds `announce`.
 */
export async function openContext({
  dataDir,
  settings,
  now = () => Date.now(),
  log = createLog(settings.logLevel),
}) {
  const database = await openDatabase({ dataDir, url: settings.databaseUrl, log });
  return {
    database,
    db: database.reader,
    dataDir,
    settings,
    now,
    log,
    sendMail: createMailer(settings),
  };
}

import { backUp, restore } from '../controllers/operations/backups.js';
import { recoverFromRestore } from '../controllers/operations/restores.js';
import { readSettings } from '../settings.js';
import { onResort, resortCommand } from './resortCommand.js';

function requireEmbedded(tool) {
  if (readSettings(process.env).databaseUrl)
    throw new Error(`DATABASE_URL is set: use PostgreSQL’s ${tool} for this.`);
}

export function addBackupCommands(program) {
  resortCommand(
    program,
    'backup <file>',
    'copy the resort to one file, even while it is serving',
  ).action(async (file, { data }) => {
    requireEmbedded('pg_dump');
    await backUp(data, file);
    console.log(`Backed up to ${file}.`);
  });

  resortCommand(program, 'restore <file>', 'restore a backup into an empty folder').action(
    async (file, { data }) => {
      requireEmbedded('pg_restore');
      await restore(file, data);
      console.log(`Restored. Start it with “concierge serve --data ${data}”.`);
    },
  );

  resortCommand(
    program,
    'rolled-back',
    'say that the data went back in time without a restore, as with a machine’s snapshot',
  ).action(async ({ data }) => {
    await onResort(data, recoverFromRestore);
    console.log('Everyone is signed out, and unposted charges wait for the desk.');
  });
}

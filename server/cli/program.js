import { program } from 'commander';
import dotenv from 'dotenv';

import { addBackupCommands } from './backup.js';
import { addClockCommand } from './clock.js';
import { addDemoCommand } from './demo.js';
import { explainFailure } from './fullDisk.js';
import { addImportCommand } from './import.js';
import { addInitCommand } from './init.js';
import { addServeCommand } from './serve.js';
import { addSignInCommands } from './signIn.js';

dotenv.config({ quiet: true });
// Whatever a command writes holds guests' data, so only its owner may read it.
process.umask(0o077);

program
  .name('concierge')
  .description('Runs the resort’s guest concierge server')
  .showHelpAfterError();

addBackupCommands(program);
addClockCommand(program);
addDemoCommand(program);
addImportCommand(program);
addInitCommand(program);
addServeCommand(program);
addSignInCommands(program);

let dataDir;
program.hook('preAction', (_, command) => void (dataDir = command.opts().data));

try {
  await program.parseAsync();
} catch (error) {
  console.error(await explainFailure(error, dataDir));
  process.exit(1);
}

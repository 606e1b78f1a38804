import { program } from 'commander';
import dotenv from 'dotenv';

import { addBackupCommands } from './backup.js';
import { addDemoCommand } from './demo.js';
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
addDemoCommand(program);
addImportCommand(program);
addInitCommand(program);
addServeCommand(program);
addSignInCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

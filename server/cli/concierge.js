#!/usr/bin/env node
import { readdirSync } from 'node:fs';

import { program } from 'commander';
import dotenv from 'dotenv';

dotenv.config({ quiet: true });
// Whatever a command writes holds guests' data, so only its owner may read it.
process.umask(0o077);

program
  .name('concierge')
  .description('Runs the resort’s guest concierge server')
  .showHelpAfterError();

try {
  for (const file of readdirSync(new URL('.', import.meta.url))) {
    if (file !== 'concierge.js') (await import(`./${file}`)).addCommands?.(program);
  }
  await program.parseAsync();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

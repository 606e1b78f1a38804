import { readFile } from 'node:fs/promises';

import { resortSchema, staffSchema } from '@concierge/rules/catalogue/records';
import { resortFileSchema } from '@concierge/rules/operations/resortFile';

import { createResort, requireNoResort } from '../controllers/operations/createResort.js';
import { parse } from '../refusal.js';
import { withQuestions } from './questions.js';
import { hasDatabase, openPlace, resortCommand } from './resortCommand.js';

const askForResort = () =>
  withQuestions(async (ask) => ({
    resort: {
      name: await ask('Resort name', resortSchema.shape.name),
      utcOffset: await ask('Offset from UTC, like +08:00', resortSchema.shape.utcOffset),
    },
    staff: [
      {
        name: await ask('First admin’s full name', staffSchema.shape.name),
        username: await ask('Their username', staffSchema.shape.username),
        password: await ask('Their password, at least 10 characters', staffSchema.shape.password, {
          secret: true,
        }),
        department: 'front',
        isAdmin: true,
      },
    ],
  }));

async function readResortFile(path) {
  try {
    const json = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path));
    return parse(resortFileSchema, JSON.parse(json));
  } catch (cause) {
    throw new Error(`Could not use ${path}: ${cause.message}`, { cause });
  }
}

export function addInitCommand(program) {
  resortCommand(program, 'init', 'create a resort')
    .option(
      '--from <file>',
      'a resort file; without one, you are asked for the name, offset and first admin',
    )
    .action(async ({ data, from }) => {
      const existing = hasDatabase(data) ? await openPlace(data) : undefined;
      if (existing) await requireNoResort(existing);
      const file = from ? await readResortFile(from) : await askForResort();
      const ctx = existing ?? (await openPlace(data));
      await createResort(ctx, file);
      await ctx.database.close();
      console.log(`Created ${file.resort.name}. Start it with “concierge serve --data ${data}”.`);
    });
}

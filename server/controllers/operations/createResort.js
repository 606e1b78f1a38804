import { randomInt } from 'node:crypto';

import { randomCode } from '@concierge/rules/codes';
import { resortFileSchema } from '@concierge/rules/operations/resortFile';
import { withoutTranslations } from '@concierge/rules/translations';

import { appliedMigrations, migrate } from '../../models/database/migrate.js';
import { insertRows } from '../../models/rows.js';
import { indexStays } from '../../models/stays/search.js';
import { parse } from '../../refusal.js';
import { withModifierIds } from '../catalogue/menuItems.js';
import { withId } from '../catalogue/saveRecords.js';
import { withTagCode } from '../catalogue/spots.js';
import { hashPassword } from '../signIn/passwords.js';
import { transaction } from '../transaction.js';
import { saveGivenTranslations } from '../translations/save.js';

const inOrder = (records) => records.map((record, position) => ({ ...withId(record), position }));

const guestsOf = (stay) =>
  inOrder(stay.guests).map((guest) => ({
    ...guest,
    reservationId: stay.id,
    lastName: guest.lastName ?? stay.lastName,
    signInEmail: guest.email,
  }));

export async function requireNoResort({ db }) {
  if ((await appliedMigrations(db)).length > 0)
    throw new Error('There is already a resort here. It has been left as it is.');
}

const fillEmptyDatabase = transaction(async ({ db }, rowsByTable) => {
  await requireNoResort({ db });
  await migrate(db);
  for (const [table, rows] of Object.entries(rowsByTable)) {
    await insertRows(
      db,
      table,
      rows.map((row) => withoutTranslations(table, row)),
    );
    await saveGivenTranslations(db, table, rows);
  }
  await indexStays(
    db,
    rowsByTable.reservations.map(({ id }) => id),
  );
});

/** Creates a resort from a resort file. `photos` are rows for the pictures that it points to. */
export async function createResort(ctx, resortFile, photos = []) {
  const file = parse(resortFileSchema, resortFile);
  const stays = file.reservations.map(withId);
  const toStaff = async ({ password, ...member }) => ({
    ...withId(member),
    passwordHash: await hashPassword(ctx, password),
  });

  await fillEmptyDatabase(ctx, {
    photos,
    resort: [{ id: 1, ...file.resort }],
    staff: await Promise.all(file.staff.map(toStaff)),
    villas: file.villas.map(withId),
    spots: file.spots.map(withId).map(withTagCode),
    outlets: inOrder(file.outlets),
    menuItems: inOrder(file.menuItems).map(withModifierIds),
    reservations: stays.map(({ guests, ...stay }) => ({
      ...stay,
      code: stay.code ?? randomCode(randomInt),
    })),
    guests: stays.flatMap(guestsOf),
    resources: inOrder(file.resources),
    slots: file.slots.map(withId),
    guideSections: inOrder(file.guideSections),
  });
}

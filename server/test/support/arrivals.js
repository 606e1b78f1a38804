import { needsOf, sortNeeds } from '@concierge/rules/dietary/needs';

import { importer } from './importFiles.js';
import { day } from './sampleResort.js';
import { resortFor } from './startResort.js';

const HEADINGS = 'Reference|Name|Villa|Arrival|Departure|Status|Email|Allergies';

/** An arrivals list. A row's dates are days from today. */
export const list = (...rows) => [
  HEADINGS,
  ...rows.map(({ ref = '', name, villa = 9, from = 20, until = 24, status, email, needs }) =>
    [ref, name, villa, day(from), day(until), status, email, needs].join('|'),
  ),
];

/** The stays that the sample resort does not have, with their villa's number and their guests. */
async function staysAdded(db, sampleIds) {
  const stays = await db
    .selectFrom('reservations')
    .innerJoin('villas', 'villas.id', 'villaId')
    .selectAll('reservations')
    .select('number as villa')
    .orderBy('checkIn')
    .orderBy('number')
    .execute();
  const guests = await db
    .selectFrom('guests')
    .selectAll()
    .where('removed', '=', false)
    .orderBy('position')
    .execute();
  return stays
    .filter(({ id }) => !sampleIds.includes(id))
    .map((stay) => ({ ...stay, guests: guests.filter((each) => each.reservationId === stay.id) }));
}

export async function arrivalsDesk(t, sample) {
  const resort = await resortFor(t, sample);
  const imports = await importer(resort, 'reservations');
  const sampleIds = (await staysAdded(resort.db, [])).map(({ id }) => id);
  const stays = () => staysAdded(resort.db, sampleIds);

  /** Imports a file, with `answer(question)` for each question. The report lists those. */
  async function answering(file, answer) {
    const given = { yes: [], no: [] };
    for (;;) {
      const options = { yes: given.yes.join(), no: given.no.join() };
      const { questions } = await imports.preview(file, options);
      const open = questions.filter((question) => question.answer === undefined);
      if (open.length === 0) return imports.apply(file, options);
      for (const question of open) given[answer(question) ? 'yes' : 'no'].push(question.id);
    }
  }

  const describeGuest = (guest) => [guest.name, ...sortNeeds(needsOf(guest))].join(' ');
  return {
    ...imports,
    resort,
    stays,
    answering,
    asked: async (file) => (await imports.problems(file)).map(([row, , code]) => [row, code]),
    /** Each stay in a line, such as "9: Eva Lind allergy_eggs, Erik Lind". */
    parties: async () =>
      (await stays()).map(
        ({ villa, guests }) => `${villa}: ${guests.map(describeGuest).join(', ')}`,
      ),
  };
}

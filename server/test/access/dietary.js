import { randomUUID } from 'node:crypto';

import { GUESTS } from '../support/callers.js';
import { at, ids } from '../support/sampleResort.js';

const edit = { dietary: ['allergy_sesame'], dietaryUpdatedAt: at(0, '11:00') };

/** Leaves Mia with a report, by an edit that loses. */
async function settlement(resort) {
  const anna = await resort.as('anna');
  const path = `/party/${ids.mia}/dietary`;
  await anna.patch(path, { ...edit, dietary: [] }).expect(200);
  await anna.patch(path, edit).expect(200);
  return { id: ids.mia, allergies: edit.dietary, keep: true };
}

async function annasCompanion(resort) {
  const anna = await resort.as('anna');
  const { body } = await anna.post('/party', { clientId: randomUUID(), name: 'Leo' }).expect(201);
  return { id: body.id, name: 'Leon' };
}

const forAdder = (route) => ({
  route,
  allowed: ['owner'],
  hidden: ['otherGuest'],
  input: annasCompanion,
});
const forParty = (route, input) => ({
  route,
  allowed: ['owner', 'companion'],
  hidden: ['otherGuest'],
  input,
});
const forStaff = (route, input) => ({ route, allowed: ['front', 'kitchen', 'admin'], input });

export const rows = [
  { route: 'POST /party', allowed: GUESTS, input: { clientId: randomUUID(), name: 'Leo Müller' } },
  forAdder('PATCH /party/:id'),
  forAdder('DELETE /party/:id'),
  { route: 'PATCH /guest/dietary', allowed: GUESTS, input: edit },
  forParty('PATCH /party/:id/dietary', { ...edit, id: ids.mia }),
  forParty('POST /party/:id/dietary/settle', settlement),

  forStaff('GET /staff/dietary'),
  forStaff('GET /staff/guests/:id/dietary', { id: ids.mia }),
  forStaff('PATCH /staff/guests/:id/dietary', { ...edit, id: ids.mia }),
  forStaff('POST /staff/guests/:id/dietary/settle', settlement),
];

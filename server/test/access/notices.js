import { DESK, GUESTS, STAFF } from '../support/callers.js';
import { at, ids } from '../support/sampleResort.js';

async function annasNotice(resort) {
  const [anna, desk] = await Promise.all([resort.as('anna'), resort.as('front')]);
  const edit = { dietary: [], dietaryUpdatedAt: at(0, '11:00') };
  await desk.patch(`/staff/guests/${ids.mia}/dietary`, edit).expect(200);
  return { id: (await anna.get('/notices')).body.notices[0].id };
}

const JETTY = { text: 'The jetty is closed', endsAt: at(0, '16:00') };

async function announcement(resort) {
  const desk = await resort.as('front');
  return { id: (await desk.post('/staff/announcements', JETTY).expect(201)).body.id };
}

export const rows = [
  { route: 'GET /notices', allowed: GUESTS },
  {
    route: 'POST /notices/:id/seen',
    allowed: ['owner'],
    hidden: ['companion', 'otherGuest'],
    input: annasNotice,
  },
  { route: 'GET /announcement', allowed: [...GUESTS, ...STAFF] },
  { route: 'POST /announcements/:id/dismiss', allowed: GUESTS, input: announcement },
  { route: 'POST /staff/announcements', allowed: DESK, input: JETTY },
  { route: 'DELETE /staff/announcements/:id', allowed: DESK, input: announcement },
];

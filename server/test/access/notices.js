import { GUESTS } from '../support/callers.js';
import { at, ids } from '../support/sampleResort.js';

async function annasNotice(resort) {
  const [anna, desk] = await Promise.all([resort.as('anna'), resort.as('front')]);
  const edit = { dietary: [], dietaryUpdatedAt: at(0, '11:00') };
  await desk.patch(`/staff/guests/${ids.mia}/dietary`, edit).expect(200);
  return { id: (await anna.get('/notices')).body.notices[0].id };
}

export const rows = [
  { route: 'GET /notices', allowed: GUESTS },
  {
    route: 'POST /notices/:id/seen',
    allowed: ['owner'],
    hidden: ['companion', 'otherGuest'],
    input: annasNotice,
  },
];

import { toInstant } from '@concierge/rules/resortTime';

import { fetchBoard, line, orderBody } from './orders.js';
import { ids } from './sampleResort.js';
import { resortFor } from './startResort.js';

export const peanutSatay = (more) => line('satay', 1, ['peanutSauce'], more);
export const MIA_PEANUTS = { itemId: ids.satay, guestId: ids.mia, need: 'allergy_peanuts' };

export async function setUp(t, file) {
  const resort = await resortFor(t, file);
  const [anna, cook] = await Promise.all([resort.as('anna'), resort.as('kitchen')]);
  return {
    resort,
    anna,
    cook,
    card: async () => (await fetchBoard(cook))[0],
    acknowledge: (card) =>
      cook.post(`/staff/tickets/${card.id}/acknowledge`, { version: card.dietaryAlert.version }),
    editDish: async (dish, changes) =>
      (await resort.as('admin')).patch(`/staff/menu-items/${ids[dish]}`, changes).expect(200),
    questions: async (order) =>
      (await anna.get(`/orders/${order.id}/conflicts`).expect(200)).body.conflicts,
    accept: (order, acceptedConflicts) =>
      anna.post(`/orders/${order.id}/conflicts/accept`, { acceptedConflicts }),
    refusal: async (lines, more) =>
      (await anna.post('/orders', orderBody(lines, more)).expect(409)).body.conflicts,
    setNeeds(who, dietary, more) {
      resort.clock.advance(1000);
      const edit = { dietary, dietaryUpdatedAt: toInstant(resort.clock.now()), ...more };
      return anna.patch(`/party/${ids[who]}/dietary`, edit).expect(200);
    },
  };
}

export const marksOf = (card) =>
  card.lines.map(({ flags }) =>
    flags.map(({ need, status, confirmed }) => [need, status, confirmed]),
  );

import { ALLERGENS, CLAIMS, NEEDS } from '@concierge/rules/dietary/needs';
import { HOUR, resortDate, shiftDate, toInstant } from '@concierge/rules/resortTime';

import { createClient } from './clients.js';
import { ids, PASSWORD, sampleResort, UTC_OFFSET } from './sampleResort.js';
import { seededRandom } from './seededRandom.js';

const STYLES = ['Grilled', 'Steamed', 'Crispy', 'Smoked', 'Iced', 'Spiced', 'Braised', 'Candied'];
const FOODS = [
  'snapper',
  'tempeh',
  'duck',
  'mango',
  'jackfruit',
  'prawns',
  'lime',
  'cassava',
  'crème brûlée',
];
const NAMES = [
  'Okafor',
  'Lindqvist',
  'Hartono',
  'Moreau',
  'Kowalski',
  'Nakamura',
  'Núñez',
  'Walsh',
];

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

function generateDish(random, outlets, index) {
  const phrase = () => `${random.pick(STYLES)} ${random.pick(FOODS)}`;
  const option = (number) => ({
    id: ids[`option${index}-${number}`],
    name: phrase(),
    priceIdr: 5000 * random.below(8),
  });
  return {
    id: ids[`dish${index}`],
    outletId: outlets[index % outlets.length].id,
    name: `${phrase()} ${index + 1}`,
    section: `${random.pick(STYLES)} dishes`,
    description: times(4, phrase).join(', '),
    priceIdr: 5000 * (4 + random.below(60)),
    tags: random.below(2) ? [`contains_${random.pick(ALLERGENS)}`] : [random.pick(CLAIMS)],
    allergensReviewed: random.below(10) > 0,
    modifiers: random.below(3)
      ? []
      : [{ name: 'Extras', min: 0, max: 2, options: times(3, option) }],
  };
}

/** A resort file of any size for the real clock: every villa is occupied and every outlet open. */
export function generateResort({ villas, dishes, slots = 40, placesPerSlot = 8, seed = 1 }) {
  const random = seededRandom(seed);
  const sample = sampleResort();
  const today = resortDate(Date.now(), UTC_OFFSET);
  const outlets = sample.outlets.map((outlet) => ({ ...outlet, open: '00:00', close: '00:00' }));

  function stay(index) {
    const lastName = random.pick(NAMES);
    return {
      id: ids[`stay${index}`],
      code: `STAY${String(index).padStart(4, '0')}`,
      lastName,
      villaId: ids[`villa${index}`],
      checkIn: shiftDate(today, -1 - random.below(4)),
      checkOut: shiftDate(today, 15),
      status: 'in_house',
      guests: [
        { id: ids[`guest${index}`], name: `Alex ${lastName}` },
        {
          id: ids[`child${index}`],
          name: `Sam ${lastName}`,
          isChild: true,
          dietary: random.below(3) ? [] : [random.pick(NEEDS)],
        },
      ],
    };
  }

  function slot(index) {
    const start = Date.now() + (8 + index * (300 / slots)) * HOUR;
    return {
      id: ids[`slot${index}`],
      resourceId: ids.snorkelling,
      start: toInstant(start),
      end: toInstant(start + 2 * HOUR),
      capacity: placesPerSlot,
    };
  }

  return {
    ...sample,
    outlets,
    villas: times(villas, (index) => ({ id: ids[`villa${index}`], number: String(index + 1) })),
    reservations: times(villas, stay),
    menuItems: times(dishes, (index) => generateDish(random, outlets, index)),
    slots: times(slots, slot),
  };
}

/** An order from two outlets, with whatever allergy it meets confirmed. */
export function generateOrder(random, file, stay, clientId) {
  const first = random.below(file.menuItems.length - 1);
  const lines = file.menuItems
    .slice(first, first + 2)
    .map(({ id }) => ({ itemId: id, qty: 1 + random.below(3) }));
  const acceptedConflicts = stay.guests.flatMap((guest) =>
    (guest.dietary ?? []).flatMap((need) =>
      lines.map(({ itemId }) => ({ itemId, guestId: guest.id, need })),
    ),
  );
  return { clientId, destinationType: 'villa', lines, acceptedConflicts };
}

async function signIn(url, credentials) {
  const { body } = await createClient(url).post('/auth/session', credentials).expect(200);
  return createClient(url, body.token);
}

export const signInGuest = (url, { code, lastName }) => signIn(url, { code, lastName });

export const signInStaff = (url, username) => signIn(url, { username, password: PASSWORD });

import { createHash } from 'node:crypto';

import { HOUR, resortDate, resortMoment, shiftDate, toInstant } from '@concierge/rules/resortTime';

/** Tests start at noon, resort time, on Wednesday 10 March 2027. */
export const START = Date.parse('2027-03-10T04:00:00Z');
export const UTC_OFFSET = '+08:00';
export const PASSWORD = 'correct horse battery';

/** The same UUID for the same key, so tests say `ids.anna` or `ids.satay`. */
export const ids = new Proxy(
  {},
  {
    get: (_, key) =>
      createHash('md5')
        .update(key)
        .digest('hex')
        .replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-'),
  },
);

/** The resort's date, so many days after the tests' start. */
export const day = (days) => shiftDate(resortDate(START, UTC_OFFSET), days);

export const at = (days, timeOfDay) => toInstant(resortMoment(day(days), timeOfDay, UTC_OFFSET));

const staff = (username, name, department, more) => ({
  id: ids[username],
  username,
  password: PASSWORD,
  name,
  department,
  ...more,
});
const dish = (key, outlet, name, priceIdr, more) => ({
  id: ids[key],
  outletId: ids[outlet],
  name,
  priceIdr,
  allergensReviewed: true,
  ...more,
});
const option = (key, name, more) => ({ id: ids[key], name, ...more });
const guest = (key, name, more) => ({ id: ids[key], name, ...more });
const stay = (key, code, lastName, villa, [from, until], status, guests) => ({
  id: ids[key],
  code,
  lastName,
  villaId: ids[villa],
  checkIn: day(from),
  checkOut: day(until),
  status,
  guests,
});
const slot = (key, resource, start, hours, capacity, therapist) => ({
  id: ids[key],
  resourceId: ids[resource],
  start,
  end: toInstant(Date.parse(start) + hours * HOUR),
  capacity,
  staffId: therapist && ids[therapist],
});

/** A small resort file. Each call gives a fresh copy that a test may change. */
export const sampleResort = () => ({
  resort: { name: 'Pulau Senja Resort', utcOffset: UTC_OFFSET, frontDeskPhone: '+62 370 555 0100' },
  staff: [
    staff('admin', 'Dewi Lestari', 'front', { isAdmin: true }),
    staff('front', 'Putu Ariani', 'front'),
    staff('kitchen', 'Made Wirawan', 'kitchen'),
    staff('spa', 'Ayu Kartika', 'spa', { gender: 'female' }),
    staff('therapist', 'Gede Surya', 'spa', { gender: 'male' }),
    staff('activities', 'Komang Adi', 'activities'),
    staff('housekeeping', 'Wayan Sari', 'housekeeping'),
  ],
  villas: ['3', '7', '9', '12'].map((number) => ({ id: ids[`villa${number}`], number })),
  spots: [
    { id: ids.sunBed14, tagCode: 'TAG14XQ7', label: 'Sun bed 14', area: 'Beach Club' },
    { id: ids.sunBed3, tagCode: 'TAG3HM92', label: 'Sun bed 3', area: 'Pool' },
    {
      id: ids.retiredSpot,
      tagCode: 'TAG9DEAD',
      label: 'Old jetty',
      area: 'Harbour',
      active: false,
    },
  ],
  outlets: [
    { id: ids.mainKitchen, name: 'Kitchen', open: '00:00', close: '00:00' },
    { id: ids.juiceBar, name: 'Juice Bar', open: '07:00', close: '18:00' },
    { id: ids.beachBar, name: 'Beach Club Bar', open: '10:00', close: '23:00' },
    { id: ids.restaurant, name: 'Restaurant', open: '18:00', close: '02:00' },
  ],
  menuItems: [
    dish('nasiGoreng', 'mainKitchen', 'Nasi goreng', 85_000, {
      section: 'Mains',
      tags: ['contains_soy', 'contains_gluten'],
      modifiers: [
        {
          id: ids.extras,
          name: 'Extras',
          min: 0,
          max: 2,
          options: [
            option('friedEgg', 'Fried egg', { priceIdr: 15_000, tags: ['contains_eggs'] }),
            option('prawns', 'Prawns', { priceIdr: 35_000, tags: ['contains_crustaceans'] }),
          ],
        },
      ],
    }),
    dish('satay', 'mainKitchen', 'Chicken satay', 95_000, {
      section: 'Mains',
      tags: ['contains_meat', 'halal'],
      modifiers: [
        {
          id: ids.sauce,
          name: 'Sauce',
          min: 1,
          max: 1,
          options: [
            option('peanutSauce', 'Peanut sauce', { tags: ['contains_peanuts'] }),
            option('sambal', 'Sambal matah'),
          ],
        },
      ],
    }),
    dish('papayaSalad', 'mainKitchen', 'Green papaya salad', 70_000, {
      section: 'Salads',
      allergensReviewed: false,
    }),
    dish('coconut', 'juiceBar', 'Young coconut', 40_000, { tags: ['vegan', 'gluten_free'] }),
    dish('lassi', 'juiceBar', 'Mango lassi', 55_000, { tags: ['contains_milk', 'vegetarian'] }),
    dish('mojito', 'beachBar', 'Mojito', 140_000, { tags: ['contains_alcohol', 'vegan'] }),
    dish('snapper', 'restaurant', 'Grilled snapper', 260_000, { tags: ['contains_fish'] }),
  ],
  reservations: [
    stay('mullerStay', 'K7MP4XQ2', 'Müller', 'villa12', [-1, 3], 'in_house', [
      guest('anna', 'Anna Müller', { email: 'anna@example.com' }),
      guest('jonas', 'Jonas Weber', { lastName: 'Weber' }),
      guest('mia', 'Mia Müller', { isChild: true, dietary: ['allergy_peanuts'] }),
    ]),
    stay('tanakaStay', 'R4TN9WC6', 'Tanaka', 'villa7', [-2, 5], 'in_house', [
      guest('ren', 'Ren Tanaka', { email: 'ren@example.com' }),
    ]),
    stay('endedStay', 'E3DD7HJ4', 'Rossi', 'villa3', [-8, -3], 'checked_out', [
      guest('giulia', 'Giulia Rossi'),
    ]),
  ],
  resources: [
    {
      id: ids.snorkelling,
      type: 'experience',
      name: 'Reef snorkelling',
      durationMin: 120,
      priceIdr: 450_000,
      capacity: 8,
      cancelCutoffHours: 4,
    },
    {
      id: ids.massage,
      type: 'treatment',
      name: 'Balinese massage',
      durationMin: 90,
      priceIdr: 850_000,
      capacity: 1,
      cancelCutoffHours: 4,
    },
  ],
  slots: [
    slot('snorkelTomorrow', 'snorkelling', at(1, '09:00'), 2, 8),
    slot('massageTomorrow', 'massage', at(1, '14:00'), 1.5, 1, 'spa'),
  ],
});

import { sampleResort } from '../../server/test/support/sampleResort.js';

export const LONG_NAME = 'Anastasia Wolfeschlegel-Kusumaningrum de la Fuente';

/** The sample resort, with Anna renamed and given many needs. */
export function withLongNames() {
  const file = sampleResort();
  const [stay] = file.reservations;
  stay.lastName = 'Wolfeschlegel-Kusumaningrum de la Fuente';
  Object.assign(stay.guests[0], {
    name: LONG_NAME,
    email: 'anastasia.kusumaningrum@correspondence.example',
    dietary: ['allergy_tree_nuts', 'allergy_crustaceans', 'pescatarian', 'no_alcohol'],
    dietaryNote: 'Kiwi and raw pineapple make my throat swell. I carry an adrenaline pen.',
  });
  return file;
}

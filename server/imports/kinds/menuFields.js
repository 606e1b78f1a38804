import { listKindOf } from '../allergens/columns.js';
import { readTickHeading } from '../allergens/ticks.js';
import { readPrice } from '../cells/prices.js';
import { readParagraphs, readText, readYesOrNo, words } from '../cells/text.js';

/** With any of these, a file may do without outlets and prices, and speak of the dishes there are. */
export const ALLERGEN_FIELDS = ['allergens', 'mayContain', 'freeFrom', 'tags', 'ticks'];

const aboutAllergens = { isList: true, keepsCells: true };

const listField = (kind, headings) => ({
  ...aboutAllergens,
  headings: words(headings),
  fitsHeading: (heading) => listKindOf(heading) === kind,
});

export const menuFields = {
  outlet: {
    headings: words(
      'outlet, outlet name, venue, revenue center, revenue centre, restaurant, nama outlet, gerai, restoran',
    ),
    read: readText,
    isRequired: true,
    unless: ALLERGEN_FIELDS,
    mustBeFilled: true,
  },
  section: {
    headings: words(
      'section, menu section, category, menu category, course, group, kategori, kategori menu, bagian, kelompok, jenis',
    ),
    read: readText,
  },
  name: {
    headings: words(
      'item name, dish name, menu item name, product name, menu name, nama menu, nama hidangan, nama makanan, nama produk, nama item, name, nama, dish, dishes, menu item, item, product, hidangan, produk, menu',
    ),
    read: readText,
    isRequired: true,
  },
  priceIdr: {
    headings: words(
      'price, price idr, selling price, menu price, unit price, harga, harga jual, harga satuan',
    ),
    read: readPrice,
    isRequired: true,
    unless: ALLERGEN_FIELDS,
    mustBeFilled: true,
  },
  description: { headings: words('description, deskripsi, keterangan'), read: readParagraphs },
  // Before the lists, so that "May contain peanuts" is a column of ticks.
  ticks: { ...aboutAllergens, fitsHeading: readTickHeading },
  allergens: listField(
    'allergens',
    'allergens, allergen, allergen info, allergen information, allergies, allergy, contains, alergen, alergi, mengandung',
  ),
  mayContain: listField('mayContain', 'may contain, traces, mungkin mengandung'),
  freeFrom: listField(
    'freeFrom',
    'free from, free of, does not contain, without, tanpa, bebas, bebas dari, tidak mengandung',
  ),
  tags: {
    ...aboutAllergens,
    headings: words('diet, diets, dietary, dietary tags, tags, suitable for, label diet'),
  },
  remarks: aboutAllergens,
  available: { headings: words('available, availability, tersedia'), read: readYesOrNo },
};

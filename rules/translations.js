// What the resort writes, in other languages. A record carries `translations: {ja: {name}}`.

const OPTION = { kind: 'option', fields: ['name'], isKnownByParent: true };
const CHOICE = { kind: 'choice', fields: ['name'], parts: { options: OPTION } };

/** By table. A line here puts its fields in the sheet, and in the glossary that guests fetch. */
export const TRANSLATABLE = {
  outlets: { kind: 'outlet', fields: ['name'] },
  menuItems: {
    kind: 'dish',
    fields: ['section', 'name', 'description'],
    parts: { modifiers: CHOICE },
  },
  spots: { kind: 'spot', fields: ['label', 'area'] },
  resources: { kind: 'activity', fields: ['name', 'description'] },
  guideSections: { kind: 'guide', fields: ['title', 'text'] },
  savedReplies: { kind: 'reply', fields: ['text'] },
  announcements: { kind: 'notice', fields: ['text'] },
};

const SHORT_FIELDS = ['name', 'section', 'label', 'area'];

export const longestTranslation = (field) => (SHORT_FIELDS.includes(field) ? 240 : 4000);

/**
 * The record with it and each of its parts, such as a dish's options, put through
 * `change(part, {kind, fields, context})`. `context` tells a hot curry from a hot coffee.
 */
export function mapParts(table, record, change) {
  function visit({ kind, fields, parts = {}, isKnownByParent }, part, parent) {
    const changed = change(part, { kind, fields, context: isKnownByParent ? parent.name : '' });
    const inner = Object.entries(parts)
      .filter(([key]) => part[key])
      .map(([key, shape]) => [key, part[key].map((each) => visit(shape, each, part))]);
    return { ...changed, ...Object.fromEntries(inner) };
  }
  return TRANSLATABLE[table] ? visit(TRANSLATABLE[table], record) : record;
}

export const withoutTranslations = (table, record) =>
  mapParts(table, record, ({ translations, ...part }) => part);

/** The one rule: what is not translated is shown as the resort wrote it. */
export const orOriginal = (translation, original) => translation || original;

/** A record as a reader of `language` sees it. The resort's own wording moves to `original`. */
export const inLanguage = (table, record, language) =>
  mapParts(table, record, (part, { fields }) => {
    const translation = part.translations?.[language];
    if (!translation) return part;
    const each = (read) => Object.fromEntries(fields.map((field) => [field, read(field)]));
    return {
      ...part,
      ...each((field) => orOriginal(translation[field], part[field])),
      original: each((field) => part[field]),
    };
  });

/** Every wording of these fields, the resort's own first. `inLanguage` makes no difference to it. */
export const wordingsOf = (part, fields) =>
  [[undefined, part.original ?? part], ...Object.entries(part.translations ?? {})].flatMap(
    ([language, texts]) =>
      fields.filter((field) => texts[field]).map((field) => ({ language, text: texts[field] })),
  );

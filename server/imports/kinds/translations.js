import { keyBy } from '@concierge/rules/groupBy';
import { LANGUAGE_CODES, LANGUAGES } from '@concierge/rules/languages';
import { longestTranslation } from '@concierge/rules/translations';

import { announceMenuChange } from '../../controllers/menu.js';
import { allWordings, progressOf } from '../../controllers/translations/overview.js';
import { announceTranslations } from '../../controllers/translations/save.js';
import { putTranslations } from '../../models/translations.js';
import { readParagraphs, readText, tidyCell, words } from '../cells/text.js';
import { BadCell, inWords, shortened } from '../findings.js';
import { groupRecords } from '../records.js';

const OUTDATED = '[out of date]';
// The mark with which the sheet keeps a cell from being run as a formula.
const FORMULA_GUARD = /^'(?=[=+\-@])/;

const OTHER_SCRIPT = /(?=\p{L})[^ -\u02ff]/u;

/** Whether a cell was saved in an encoding that lacks its letters, or one that is misread here. */
function hasLostLetters(text, { name }) {
  if (/\?{3}|^\?\?|\uFFFD|Ã[¡-¿]/.test(text)) return true;
  const unusual = text.replace(/[ -~]/g, '').length;
  const isMostlyAccents = unusual > 1 && unusual > 0.4 * text.length;
  return OTHER_SCRIPT.test(name) && !OTHER_SCRIPT.test(text) && isMostlyAccents;
}

function readTranslation(cell, language) {
  const text = readParagraphs(cell).replace(FORMULA_GUARD, '');
  if (hasLostLetters(text, language)) throw new BadCell('lost_letters');
  return text.toLowerCase().startsWith(OUTDATED) ? undefined : text;
}

function readTextId(cell) {
  const id = readText(cell).toUpperCase();
  if (!/^T[0-9A-F]{12}$/.test(id)) throw new BadCell('bad_text_id');
  return id;
}

const headingsOf = ({ code, name, inEnglish }) =>
  words(`${inEnglish} (${code}), ${inEnglish}, ${name}, ${code}`);

const languageField = (language) => ({
  headings: headingsOf(language),
  read: (cell) => readTranslation(cell, language),
});

const whereIs = ({ kind, field, context }) =>
  [`${kind} ${inWords(field)}`, context].filter(Boolean).join(': ');

function toDo(wording, languages) {
  const lacking = languages.filter((language) => !wording.in[language].current);
  const list = (label, codes) => (codes.length > 0 ? `${label}: ${codes.join(', ')}` : []);
  const isOutdated = (language) => wording.in[language].outdated;
  return [
    list('Out of date', lacking.filter(isOutdated)),
    list(
      'Missing',
      lacking.filter((language) => !isOutdated(language)),
    ),
  ]
    .flat()
    .join('. ');
}

const cellOf = ({ current, outdated }) => current ?? (outdated ? `${OUTDATED} ${outdated}` : '');

function stepFor(wording, record, findings) {
  const [{ original, field }] = wording.places;
  const most = longestTranslation(field);
  const changes = LANGUAGE_CODES.filter((language) => record[language])
    .map((language) => ({
      field: language,
      from: wording.in[language].current,
      to: record[language],
    }))
    .filter(({ from, to }) => tidyCell(from) !== to);
  for (const change of changes.filter(({ to }) => to.length > most))
    findings.problem('too_long', { row: record.row, field: change.field, most });

  return {
    row: record.row,
    title: shortened(original),
    isNew: changes.every(({ from }) => !from),
    changes,
    edit: wording.places.flatMap((place) =>
      changes.map(({ field: language, to }) => ({ ...place, language, text: to })),
    ),
  };
}

function checkColumns(findings) {
  const columns = LANGUAGE_CODES.flatMap((language) => findings.columnOf(language) ?? []);
  if (columns.length === 0) findings.problem('no_language');
  // A cell of nothing but question marks is read as empty, and shows only here.
  for (const { field, sample } of columns.filter((column) => /^\?{2,}$/.test(column.sample)))
    findings.problem('lost_letters', { field, value: sample });
}

async function save(tx, edits) {
  if (edits.length === 0) return;
  await putTranslations(tx.db, edits.flat());
  announceTranslations(tx);
  await announceMenuChange(tx);
}

export const translations = {
  fields: {
    textId: {
      headings: words('text id, id'),
      read: readTextId,
      isRequired: true,
    },
    ...Object.fromEntries(LANGUAGES.map((language) => [language.code, languageField(language)])),
  },

  /** Every text of the resort's. A language is missed only once it has been begun. */
  async template({ db }) {
    const wordings = await allWordings(db);
    const begun = progressOf(wordings)
      .filter(({ translated, outdated }) => translated + outdated > 0)
      .map(({ language }) => language);
    return [
      [
        'Text ID',
        'Where',
        'To do',
        'Original',
        ...LANGUAGES.map(({ code, inEnglish }) => `${inEnglish} (${code})`),
      ],
      ...wordings.map((wording) => [
        wording.id,
        whereIs(wording.places[0]),
        toDo(wording, begun),
        wording.places[0].original,
        ...LANGUAGE_CODES.map((language) => cellOf(wording.in[language])),
      ]),
    ];
  },

  /** An empty cell changes nothing, so a sheet may come back with one language filled in. */
  async plan({ db }, records, findings) {
    checkColumns(findings);
    const wordings = keyBy(await allWordings(db));
    const rows = groupRecords(records, ({ textId }) => textId, LANGUAGE_CODES, findings).map(
      ([first]) => first,
    );
    const isKnown = ({ textId }) => wordings.has(textId);
    findings.noteList(
      'texts_changed',
      rows.filter((record) => !isKnown(record)).map(({ row }) => row),
    );

    const steps = rows
      .filter(isKnown)
      .map((record) => stepFor(wordings.get(record.textId), record, findings));
    return [{ steps, save }];
  },
};

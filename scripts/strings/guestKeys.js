// Which strings a guest can meet, and so must be in every language. It is read from the code, so
// that a screen which moves to the guests' side brings its strings along.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { mobile, root } from '../web/paths.js';

const ROUTES = path.join(mobile, 'src/navigation/routes.js');
// A form that both sides share imports it, but draws it only for staff.
const STAFF_FRAME = path.join(mobile, 'src/components/StaffScreen.jsx');
const STARTS = [
  'entry.js',
  'src/screens/stays/welcomeCardHtml.js',
  'src/screens/charges/statementHtml.js',
];
const ENDINGS = ['', '.js', '.jsx', '.web.js', '.web.jsx', '/index.js'];
const IMPORT =
  /(?:(?:import|export)\s+([^;']*?)\s*from\s*|import\s*\(?)'((?:\.|@concierge)[^']*)'/g;

/** Refusals from these files of rules/english/ answer only staff. */
const STAFF_REFUSALS = ['catalogue', 'charges', 'imports', 'reports', 'operations'];

function filesNamedBy(source, importer) {
  const base = source.startsWith('.')
    ? path.resolve(path.dirname(importer), source)
    : path.join(root, source.replace('@concierge', ''));
  return ENDINGS.map((ending) => base + ending).filter(
    (file) => /\.jsx?$/.test(file) && existsSync(file),
  );
}

const namesIn = (clause = '') => (clause.includes('*') ? [] : (clause.match(/\w+/g) ?? []));

/** The code that runs for a guest: all that the app imports, except through `STAFF_ROUTES`. */
function guestCode() {
  const visited = new Set();
  const texts = new Set();

  function visit(file, wanted = []) {
    if (file === STAFF_FRAME || visited.has(`${file} ${wanted}`)) return;
    visited.add(`${file} ${wanted}`);
    const text = readFileSync(file, 'utf8');
    texts.add(text);

    const forGuests = text.replace(IMPORT, '').replace(/STAFF_ROUTES = {[^}]*}/, '');
    for (const [statement, clause, source] of text.matchAll(IMPORT)) {
      const names = namesIn(clause);
      const isPassedOn = statement.startsWith('export') && names.length > 0 && wanted.length > 0;
      if (isPassedOn && !names.some((name) => wanted.includes(name))) continue;
      if (
        file === ROUTES &&
        !names.some((name) => namesIn(forGuests.replaceAll('*', '')).includes(name))
      )
        continue;
      for (const each of filesNamedBy(source, file))
        visit(each, each.endsWith('index.js') ? names : []);
    }
  }

  for (const start of STARTS) visit(path.join(mobile, start));
  return [...texts].join('\n');
}

// A template stands for any key that fits around its blanks.
const toPattern = (template) =>
  new RegExp(
    `^${template
      .split(/\${[^}]*}/)
      .map((part) => part.replace(/\W/g, '\\$&'))
      .join('.+')}$`,
  );

/** Gives a test of `{key, area}`. */
export function guestKeyTest() {
  const code = guestCode();
  const spelledOut = new Set(code.match(/(?<=['"])\w+\.[\w.]+(?=['"])/g));
  const templates = code.match(/(?<=`)(?!errors\.)\w+\.[^`]*\${[^`]*/g).map(toPattern);

  return ({ key, area }) => {
    if (key.startsWith('errors.')) return !STAFF_REFUSALS.includes(area);
    return area === 'mail' || spelledOut.has(key) || templates.some((each) => each.test(key));
  };
}

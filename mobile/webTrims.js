// What the web build swaps or leaves out, to keep the download before sign-in small. Metro does no
// tree shaking, so a library's index brings all of the library.
const path = require('node:path');

// scripts/buildWeb.js writes the files in dist/.
const SWAPS = [
  [/glyphmaps\/MaterialCommunityIcons\.json$/, 'dist/icons/MaterialCommunityIcons.json'],
  [/Fonts\/MaterialCommunityIcons\.ttf$/, 'dist/icons/MaterialCommunityIcons.ttf'],
];

const NEVER_USED = [
  /zod\/v4\/locales\/index\./,
  /zod\/v4\/\w+\/(compile|(de)?serialize|[\w-]*json-schema[\w-]*)\./,
  /react-i18next\/.*\/(Icu)?Trans(WithoutContext|Utils\/\w+)?\.js$/,
  /axios\/lib\/adapters\/fetch\.js$/,
  /uuid\/dist\/(v[13567]|v1ToV6|v6ToV1)\.js$/,
  /query-core\/.*\/streamedQuery\.js$/,
  // The app navigates by path, through a stack and tabs.
  /@react-navigation\/.*\/(\w*StaticNavigation|createStandard\w+|DrawerRouter|ServerContainer)\.js$/,
  /@react-navigation\/.*\/(Link|useLink(Builder|Props|To)|useRoutePath|useScrollToTop)\.js$/,
];

const inApp = (file) => path.join(__dirname, file);
const withSlashes = (file = '') => file.replaceAll(path.sep, '/');

/** A Metro resolver, and the patterns that it has not yet met: after a build, those are out of date. */
module.exports = function createTrims() {
  const unmet = new Set([...SWAPS, ...NEVER_USED]);

  function findIn(trims, applies) {
    const trim = trims.find(applies);
    unmet.delete(trim);
    return trim;
  }

  function resolveRequest(context, moduleName, platform) {
    const resolved = context.resolveRequest(context, moduleName, platform);
    const file = withSlashes(resolved.filePath ?? resolved.filePaths?.[0]);

    if (findIn(NEVER_USED, (unused) => unused.test(file))) return { type: 'empty' };

    const swap = findIn(SWAPS, ([original]) => original.test(file));
    return swap ? context.resolveRequest(context, inApp(swap[1]), platform) : resolved;
  }

  return { resolveRequest, unmet };
};

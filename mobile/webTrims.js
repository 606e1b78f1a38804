// What the web build swaps or leaves out, to keep the download before sign-in small. Metro does no
// tree shaking, so a library's index brings all of the library.
const path = require('node:path');

const inApp = (file) => path.join(__dirname, file);

// scripts/buildWeb.js writes the files in dist/.
const SWAPS = [
  [/expo-router\/_ctx\.web\.js$/, inApp('src/split/webRoutes.js')],
  [/glyphmaps\/MaterialCommunityIcons\.json$/, inApp('dist/icons/MaterialCommunityIcons.json')],
  [/Fonts\/MaterialCommunityIcons\.ttf$/, inApp('dist/icons/MaterialCommunityIcons.ttf')],
];

const NEVER_USED = [
  /zod\/v4\/locales\/index\./,
  /zod\/v4\/\w+\/(compile|(de)?serialize|[\w-]*json-schema[\w-]*)\./,
  /react-i18next\/.*\/(Icu)?Trans(WithoutContext|Utils\/\w+)?\.js$/,
  /axios\/lib\/adapters\/fetch\.js$/,
  /expo-router\/build\/views\/Sitemap\.js$/,
];

// The app's own imports name each component's file, so it can still use these.
const NOT_THROUGH_THE_INDEX = new RegExp(
  `react-native-web/dist/(exports/(${[
    'Button|CheckBox|Picker|ProgressBar|Switch|ImageBackground|LayoutAnimation|PanResponder',
    'FlatList|SectionList|VirtualizedList',
    'Touchable|TouchableHighlight|TouchableNativeFeedback|TouchableWithoutFeedback',
  ].join('|')})/index|.*/Animated(Flat|Section)List)\\.js$`,
);

const withSlashes = (file = '') => file.replaceAll(path.sep, '/');

module.exports = function resolveTrimmed(context, moduleName, platform) {
  const resolved = context.resolveRequest(context, moduleName, platform);
  const file = withSlashes(resolved.filePath ?? resolved.filePaths?.[0]);
  const fromAnIndex = /react-native-web\/dist\/(index|.*\/Animated)\.js$/.test(
    withSlashes(context.originModulePath),
  );

  if (NEVER_USED.some((pattern) => pattern.test(file))) return { type: 'empty' };
  if (fromAnIndex && NOT_THROUGH_THE_INDEX.test(file)) return { type: 'empty' };
  const swap = SWAPS.find(([pattern]) => pattern.test(file));
  return swap ? context.resolveRequest(context, swap[1], platform) : resolved;
};

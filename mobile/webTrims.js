// What the web build swaps or leaves out, to keep the download before sign-in small. Metro does no
// tree shaking, so a library's index brings all of the library.
const path = require('node:path');

// scripts/buildWeb.js writes the files in dist/.
const SWAPS = [
  [/expo-router\/entry-classic\.js$/, 'src/split/webEntry.jsx'],
  [/glyphmaps\/MaterialCommunityIcons\.json$/, 'dist/icons/MaterialCommunityIcons.json'],
  [/Fonts\/MaterialCommunityIcons\.ttf$/, 'dist/icons/MaterialCommunityIcons.ttf'],
];

const NEVER_USED = [
  /zod\/v4\/locales\/index\./,
  /zod\/v4\/\w+\/(compile|(de)?serialize|[\w-]*json-schema[\w-]*)\./,
  /react-i18next\/.*\/(Icu)?Trans(WithoutContext|Utils\/\w+)?\.js$/,
  /axios\/lib\/adapters\/fetch\.js$/,
  /react-native-web\/.*\/Animated(Flat|Section)List\.js$/,
  // The app draws its own links, headers, tab bar and error screen.
  /expo-router\/build\/link\/(ExpoLink|elements|zoom\/link-apple-zoom[\w-]*)\.js$/,
  /expo-router\/build\/(views\/(Sitemap|ErrorBoundary|Toast)|.*\/toolbar\/index)\.js$/,
  /@react-navigation\/elements\/.*\/(Badge|Button|PlatformPressable)\.js$/,
  /@react-navigation\/elements\/.*\/Header(Background|BackButton|Button|Title)?\.js$/,
  /@react-navigation\/bottom-tabs\/.*\/BottomTabItem\.js$/,
];

// Left out of a library's index only. The app's imports name these files, so it can still use them.
const NOT_THROUGH_THE_INDEX = [
  [/expo-router\/build\/exports\.js$/, /layouts\/Tabs\.js$/],
  [
    /react-native-web\/dist\/index\.js$/,
    /exports\/(Button|CheckBox|Picker|ProgressBar|Switch|ImageBackground|LayoutAnimation|PanResponder|\w+List|Touchable\w*)\//,
  ],
];

const inApp = (file) => path.join(__dirname, file);
const withSlashes = (file = '') => file.replaceAll(path.sep, '/');

module.exports = function resolveTrimmed(context, moduleName, platform) {
  const resolved = context.resolveRequest(context, moduleName, platform);
  const file = withSlashes(resolved.filePath ?? resolved.filePaths?.[0]);
  const importer = withSlashes(context.originModulePath);

  const isLeftOut =
    NEVER_USED.some((unused) => unused.test(file)) ||
    NOT_THROUGH_THE_INDEX.some(([index, part]) => index.test(importer) && part.test(file));
  if (isLeftOut) return { type: 'empty' };

  const swap = SWAPS.find(([original]) => original.test(file));
  return swap ? context.resolveRequest(context, inApp(swap[1]), platform) : resolved;
};

import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';
import { filesUnder, mobile, resolveFromApp } from './paths.js';

const ICON_SETS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const TYPEFACE = '@expo-google-fonts/plus-jakarta-sans';
const WEIGHTS = { medium: '500Medium', bold: '700Bold' };

// Latin with its accents, Vietnamese, and punctuation.
const LETTER_RANGES = [
  [0x20, 0x17f],
  [0x1a0, 0x1b0],
  [0x218, 0x21b],
  [0x1ea0, 0x1ef9],
  [0x2010, 0x2027],
  [0x20ac, 0x20ac],
  [0x2190, 0x2193],
  [0x2212, 0x2212],
];

async function writeSubset(source, codePoints, file, targetFormat) {
  const font = await readFile(resolveFromApp(source));
  const options = { targetFormat, keepFeatures: ['kern'], noHinting: true };
  const subset = await subsetFont(font, String.fromCodePoint(...codePoints), options);
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, subset);
}

/** Keeps each icon whose name is quoted somewhere in the app. metro.config.js swaps these in. */
export async function writeIconSubset() {
  const sources = filesUnder(path.join(mobile, 'src')).filter((file) => /\.jsx?$/.test(file));
  const code = (await Promise.all(sources.map((file) => readFile(file, 'utf8')))).join('\n');
  const quoted = new Set(code.match(/(?<=['"])[a-z0-9-]+(?=['"])/g));

  const glyphMap = resolveFromApp(`${ICON_SETS}/glyphmaps/MaterialCommunityIcons.json`);
  const allGlyphs = Object.entries(JSON.parse(await readFile(glyphMap, 'utf8')));
  const glyphs = Object.fromEntries(allGlyphs.filter(([name]) => quoted.has(name)));

  const subset = path.join(mobile, 'dist/icons/MaterialCommunityIcons');
  const font = `${ICON_SETS}/Fonts/MaterialCommunityIcons.ttf`;
  await writeSubset(font, Object.values(glyphs), `${subset}.ttf`, 'truetype');
  await writeFile(`${subset}.json`, JSON.stringify(glyphs));
}

export async function writeTextFonts(folder) {
  const letters = LETTER_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => first + index),
  );
  for (const [name, weight] of Object.entries(WEIGHTS)) {
    const font = `${TYPEFACE}/${weight}/PlusJakartaSans_${weight}.ttf`;
    await writeSubset(font, letters, path.join(folder, `${name}.woff2`), 'woff2');
  }
}

import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import subsetFont from 'subset-font';

import { filesIn } from './files.js';
import { MOBILE } from './run.js';

const require = createRequire(path.join(MOBILE, 'package.json'));

const WEIGHTS = ['400Regular', '600SemiBold', '700Bold'];
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

// A browser fetches a subset only when a page has one of its letters. Other scripts get the system's font.
const SUBSETS = {
  latin: [
    [0x20, 0xa0],
    [0xb7, 0xb7],
    [0xc0, 0xff],
    [0x2013, 0x2026],
    [0x20ac, 0x20ac],
  ],
  extended: [
    [0xa1, 0xb6],
    [0xb8, 0xbf],
    [0x100, 0x17f],
    [0x218, 0x21b],
  ],
};

const hex = (point) => point.toString(16);
const pointsIn = ([first, last]) => Array.from({ length: last - first + 1 }, (_, at) => first + at);

/** Every icon whose name is a string in the app's source, as `[name, code point]`. */
function iconsInUse() {
  const source = filesIn(path.join(MOBILE, 'src'))
    .map((file) => readFileSync(file, 'utf8'))
    .join();
  const strings = new Set(source.match(/(?<=['"])[a-z\d-]+(?=['"])/g));
  return Object.entries(require(`${ICONS}/glyphmaps/MaterialCommunityIcons.json`)).filter(
    ([name]) => strings.has(name),
  );
}

/** Cuts the packages' fonts down to what the app draws, and writes them with their style sheet. */
export async function writeWebFonts(folder) {
  const rules = [];

  async function addFace(family, subset, source, points, descriptors) {
    const file = `${family}.${subset}.woff2`;
    const font = await subsetFont(
      readFileSync(require.resolve(source)),
      String.fromCodePoint(...points),
      { targetFormat: 'woff2', noLayoutClosure: true, noHinting: true },
    );
    writeFileSync(path.join(folder, file), font);
    rules.push(`@font-face{font-family:${family};src:url(${file});${descriptors}}`);
  }

  for (const weight of WEIGHTS) {
    const source = `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`;
    for (const [subset, ranges] of Object.entries(SUBSETS)) {
      const covered = ranges.map((range) => `U+${range.map(hex).join('-')}`);
      await addFace(
        `Inter_${weight}`,
        subset,
        source,
        ranges.flatMap(pointsIn),
        `font-display:swap;unicode-range:${covered}`,
      );
    }
  }

  const icons = iconsInUse();
  await addFace(
    'Icons',
    'used',
    `${ICONS}/Fonts/MaterialCommunityIcons.ttf`,
    icons.map(([, point]) => point),
    'font-display:block',
  );
  rules.push(
    ...icons.map(([name, point]) => `[data-icon="${name}"]::before{content:"\\${hex(point)}"}`),
  );
  writeFileSync(path.join(folder, 'fonts.css'), rules.join('\n'));
}

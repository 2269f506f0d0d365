import { countries } from 'countries-list';

// Letters that Unicode does not take apart into a plain letter and an accent.
const PLAIN = { ø: 'o', æ: 'ae', œ: 'oe', ß: 'ss', ł: 'l', ı: 'i', đ: 'd', ð: 'd', þ: 'th' };
const WRITTEN_OUT = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };
const HIRAGANA_TO_KATAKANA = 0x60;

// Ways to write one word, the shortest first.
const SAME_WORDS = [
  ['st', 'ste', 'saint', 'sainte', 'sankt'],
  ['mt', 'mount', 'mont'],
  ['mtn', 'mountain'],
];
const sameWords = new Map(SAME_WORDS.flatMap((words) => words.map((word) => [word, words])));

// What people add to a ski area's name, or leave out of it.
const FILLER = new Set(
  `the ski skiing resort area mountain mtn mount mt centre center station domaine skiable de
  skigebiet skilift skilifte skisenter alpinsenter skiareal`.split(/\s+/),
);
const UNSPACED_FILLER = /スキー場|スノーリゾート|リゾート|滑雪场|스키장|리조트/g;

const OTHER_COUNTRY_NAMES = { US: 'USA America', GB: 'UK Britain', CZ: 'Czech Republic' };

const swapLetters = (text, table) => text.replace(/\P{ASCII}/gu, (it) => table[it] ?? it);
const toKatakana = (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA);

/** The words of a text, without case, accents or punctuation. */
export function wordsOf(text) {
  const bare = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  const plain = swapLetters(bare, PLAIN).replace(/[ぁ-ゖ]/g, toKatakana);
  return plain.match(/[\p{Ll}\p{Lo}\p{N}ー]+/gu) ?? [];
}

export const waysToWrite = (word) => sameWords.get(word) ?? [word];

export const shortForm = (word) => waysToWrite(word)[0];

/** The same for "St. Anton", "Saint-Anton" and "sankt anton". */
export const nameKey = (words) => words.map(shortForm).join('');

/** The words of a name, and for Sölden and its like also those of "Soelden". */
export function spellingsOf(name) {
  const lowerCase = name.toLowerCase();
  return [...new Set([lowerCase, swapLetters(lowerCase, WRITTEN_OUT)])].map(wordsOf);
}

/** A name run together from each of its words on, so that spaces never matter to a prefix. */
export const tailsOf = (words) => words.map((_, from) => words.slice(from).join(''));

export const wordsWithoutFiller = (text) =>
  wordsOf(text.replace(UNSPACED_FILLER, ' ')).filter((word) => !FILLER.has(word));

/** The word with each pair of neighbouring letters swapped. */
export const swapsOf = (word) =>
  Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
  );

/** The words that tell a place from its namesakes. */
export function areaWords({ region, country }) {
  const { name, native } = countries[country] ?? {};
  return wordsOf([region, country, name, native, OTHER_COUNTRY_NAMES[country]].join(' '));
}

/** A shorter word is one typo away from too many others. */
export const MIN_TYPO_LENGTH = 4;

export const MAX_MATCHES = 100;

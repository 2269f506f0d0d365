import { firstAtOrAfter } from '../sortedLists.js';
import {
  areaWords,
  MAX_MATCHES,
  MIN_TYPO_LENGTH,
  nameKey,
  shortForm,
  spellingsOf,
  swapsOf,
  tailsOf,
} from './searchText.js';

// A sorted list of names and a few typed arrays: MiniSearch would need several times the memory
// for every town in the world, and cannot order by distance without first scoring every match.

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const AFTER_EVERY_LETTER = '\uffff';
// So Paris beats Seyssinet-Pariset from the Alps, while Chamonix still beats Cham from Megève.
const PART_OF_NAME_DISTANCE_FACTOR = 10;

/** A point on a sphere of radius 1. Straight lines between these order as distances on Earth do. */
function toVector({ lat, lng }) {
  const [north, east] = [lat, lng].map((degrees) => (degrees * Math.PI) / 180);
  return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
}

function entriesOf({ name, aliases = [] }, row) {
  const wholeNames = [name, ...aliases]
    .flatMap(spellingsOf)
    .flatMap((words) => [words.join(''), nameKey(words)]);
  const tails = spellingsOf(name).flatMap((words) => [
    ...tailsOf(words),
    ...tailsOf(words.map(shortForm)),
  ]);
  return [...new Set([...wholeNames, ...tails])].map((key) => ({
    key,
    row,
    isWhole: wholeNames.includes(key),
  }));
}

/** Indexes places by name. The result is plain data, which can be sent between processes. */
export function indexPlaces(places) {
  const areas = new Map();
  const areaNumberOf = ({ country, region }) => {
    const key = `${country} ${region}`;
    if (!areas.has(key)) {
      areas.set(key, {
        number: areas.size,
        country,
        region,
        words: areaWords({ country, region }),
      });
    }
    return areas.get(key).number;
  };
  const entries = places.flatMap(entriesOf).sort((one, other) => (one.key < other.key ? -1 : 1));
  const vectors = new Float32Array(entries.length * 3);
  entries.forEach(({ row }, entry) => vectors.set(toVector(places[row]), entry * 3));

  return {
    keys: entries.map(({ key }) => key),
    rows: Uint32Array.from(entries, ({ row }) => row),
    isWhole: Uint8Array.from(entries, ({ isWhole }) => isWhole),
    vectors,
    areaOfRow: Uint16Array.from(places, areaNumberOf),
    areas: [...areas.values()],
  };
}

const hasPrefix = (keys, prefix) => keys[firstAtOrAfter(keys, prefix)]?.startsWith(prefix);

/** The texts one typo away that could start a key. */
function typosOf(text, keys) {
  if (text.length < MIN_TYPO_LENGTH) return [];
  const typos = swapsOf(text);
  // The typo cannot come later than the first letter at which the text leaves every name.
  for (let at = 0; at < text.length && hasPrefix(keys, text.slice(0, at)); at += 1) {
    const [before, rest, after] = [text.slice(0, at), text.slice(at), text.slice(at + 1)];
    typos.push(before + after);
    if (after)
      for (const letter of LETTERS) typos.push(before + letter + after, before + letter + rest);
  }
  return typos;
}

function prefixesOf({ name, hasTypo }, keys) {
  // The last word may be the start of a longer one: "mont" is not yet "mt".
  const shortened = nameKey(name.slice(0, -1)) + name.at(-1);
  return new Set(hasTypo ? typosOf(shortened, keys) : [name.join(''), shortened]);
}

export const nearestFirst = (one, other) => one.remoteness - other.remoteness;

function areaTest({ areas, areaOfRow }, words) {
  if (words.length === 0) return () => true;
  const fits = [];
  const isIn = (area) => words.every((word) => area.words.some((it) => it.startsWith(word)));
  return (row) => (fits[areaOfRow[row]] ??= isIn(areas[areaOfRow[row]]));
}

/**
 * The nearest `{ row, remoteness }` whose name starts with the reading's `name` words, in an area
 * that has all of its `area` words.
 */
export function nearestMatches(index, reading, near) {
  const { keys, rows, isWhole, vectors } = index;
  const [x, y, z] = toVector(near);
  const isInArea = areaTest(index, reading.area);
  let matches = [];
  let limit = Infinity;
  const keepNearest = () => {
    const seen = new Set();
    matches = matches
      .sort(nearestFirst)
      .filter(({ row }) => !seen.has(row) && seen.add(row))
      .slice(0, MAX_MATCHES);
    return matches;
  };

  for (const prefix of prefixesOf(reading, keys)) {
    if (!hasPrefix(keys, prefix)) continue;
    const first = firstAtOrAfter(keys, prefix);
    const endOfExact = firstAtOrAfter(keys, `${prefix}\0`);
    const end = firstAtOrAfter(keys, prefix + AFTER_EVERY_LETTER);

    for (let entry = first; entry < end; entry += 1) {
      const at = entry * 3;
      const squared =
        (vectors[at] - x) ** 2 + (vectors[at + 1] - y) ** 2 + (vectors[at + 2] - z) ** 2;
      const isExact = entry < endOfExact && isWhole[entry];
      const remoteness = Math.sqrt(squared) * (isExact ? 1 : PART_OF_NAME_DISTANCE_FACTOR);
      if (remoteness >= limit || !isInArea(rows[entry])) continue;
      matches.push({ row: rows[entry], remoteness });
      if (matches.length === 2 * MAX_MATCHES)
        limit = keepNearest()[MAX_MATCHES - 1]?.remoteness ?? limit;
    }
  }
  return keepNearest();
}

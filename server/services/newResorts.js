import { createHash } from 'node:crypto';

import { getCountryCode } from 'countries-list';
import { find as zonesAt } from 'geo-tz/all';

import { metresBetween } from '../../rules/index.js';
import { nameKey, wordsWithoutFiller } from './search/searchText.js';
import { readTowns } from './search/towns.js';
import { zoneNamed } from './zones.js';

// A bundled resort is placed to about a kilometre, often at its village; an export gives the
// middle of the slopes. The more alike two names are, the further apart the points may lie.
const SAME_SPOT_METRES = 1000;
const SAME_WORD_METRES = 6000;
const SAME_NAME_METRES = 20_000;
const NEARBY_DEGREES = 0.2;
const TELLING_WORD = /.{4}|\p{Script=Han}{2}/u;
const COMMON_WORDS = new Set(
  'alpe alpin alpine hill kogen lake monte onsen park peak saint sankt snow valley'.split(' '),
);
// After every bundled resort, and the more lifts the better known.
const IMPORTED_RANK = 1_000_000;

function withNames(resort) {
  const names = [resort.name, ...resort.aliases].map(wordsWithoutFiller);
  return {
    resort,
    keys: names.map(nameKey).filter(Boolean),
    words: names.flat().filter((word) => TELLING_WORD.test(word) && !COMMON_WORDS.has(word)),
  };
}

const overlap = (some, others) => some.some((it) => others.includes(it));

// Many languages run words together: Rauris is in "Raurisertal", and 亚布力 in "亚布力滑雪场".
const shareAWord = (known, words) => known.some((it) => words.some((word) => word.includes(it)));

function isSameArea(known, area) {
  if (Math.abs(known.resort.lat - area.resort.lat) > NEARBY_DEGREES) return false;
  const metres = metresBetween(known.resort, area.resort);
  // Two rows of an export are different areas unless they agree on both name and spot.
  if (known.resort.sources) return metres < SAME_WORD_METRES && overlap(known.keys, area.keys);
  return (
    metres < SAME_SPOT_METRES ||
    (metres < SAME_WORD_METRES && shareAWord(known.words, area.words)) ||
    (metres < SAME_NAME_METRES && overlap(known.keys, area.keys))
  );
}

function nearestTo(point, places) {
  const metres = places.map((place) => metresBetween(point, place));
  return places[metres.indexOf(metres.reduce((least, it) => Math.min(least, it)))];
}

function createCountryFinder() {
  const found = new Map();
  let towns;
  const ofNearestTown = (area) => nearestTo(area, (towns ??= readTowns())).country;
  return (area) => {
    if (!found.has(area.countryName)) found.set(area.countryName, getCountryCode(area.countryName));
    return found.get(area.countryName) || ofNearestTown(area);
  };
}

function toResort({ countryName: _countryName, lifts, ...area }, country, neighbours) {
  // OpenSkiMap's own ids change with every export. The links to its sources do not.
  const origin = area.sources.toSorted()[0] ?? `${area.name} ${area.lat} ${area.lng}`;
  return {
    ...area,
    id: `osm-${createHash('sha256').update(origin).digest('hex').slice(0, 12)}`,
    country,
    // A zone can be newer than our zone data.
    timeZone: zonesAt(area.lat, area.lng).find(zoneNamed) ?? nearestTo(area, neighbours).timeZone,
    passIds: [],
    rank: IMPORTED_RANK - lifts,
  };
}

/** Resorts for the areas of an export that are not among `resorts` yet. */
export function newResortsAmong(areas, resorts) {
  const known = resorts.map(withNames);
  const knownSources = new Set(resorts.flatMap(({ sources }) => sources ?? []));
  const countryOf = createCountryFinder();
  const added = [];

  for (const area of areas) {
    if (area.sources.some((source) => knownSources.has(source))) continue;
    const named = withNames(area);
    if (known.some((it) => isSameArea(it, named))) continue;

    added.push(toResort(area, countryOf(area), resorts));
    known.push(named);
    for (const source of area.sources) knownSources.add(source);
  }
  return added;
}

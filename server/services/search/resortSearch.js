import { LRUCache } from 'lru-cache';
import MiniSearch from 'minisearch';

import { AREAS } from '../bundledData.js';
import {
  areaWords,
  MAX_MATCHES,
  MIN_TYPO_LENGTH,
  nameKey,
  spellingsOf,
  swapsOf,
  tailsOf,
  waysToWrite,
  wordsOf,
  wordsWithoutFiller,
} from './searchText.js';

// How good a match is, by where it is found. 0 is no match.
const GRADES = { area: 1, aliases: 2, name: 3 };
const EXACT_GRADE = 4;
const FEW_MATCHES = 10;
const STATE_CODE_LENGTH = 2;
// Keeps the words of one or two letters, which are the slow ones and the common ones.
const REMEMBERED_WORDS = 1000;

function termsOf(names) {
  const terms = names
    .flatMap(spellingsOf)
    .flatMap((words) => [...words.flatMap(waysToWrite), ...tailsOf(words), nameKey(words)]);
  return [...new Set(terms)].join(' ');
}

function indexResorts(resorts) {
  const index = new MiniSearch({
    fields: Object.keys(GRADES),
    tokenize: (terms) => terms.split(' '),
  });
  index.addAll(
    resorts.map((resort, id) => ({
      id,
      name: termsOf([resort.name]),
      aliases: termsOf(resort.aliases),
      area: [
        ...areaWords(resort),
        termsOf(AREAS.has(resort.id) ? [AREAS.get(resort.id).name] : []),
      ].join(' '),
    })),
  );
  return index;
}

/** Two ways to grade every resort against one word. Each gives an array in the resorts' order. */
function createGraders(resorts) {
  const index = indexResorts(resorts);
  const remembered = new LRUCache({ max: REMEMBERED_WORDS });

  function grade(query) {
    const grades = new Uint8Array(resorts.length);
    for (const { id, match } of index.search(query, { prefix: true })) {
      for (const fields of Object.values(match)) {
        for (const field of fields) grades[id] = Math.max(grades[id], GRADES[field]);
      }
    }
    return grades;
  }

  function asTyped(word) {
    if (!remembered.has(word)) remembered.set(word, grade(word));
    return remembered.get(word);
  }

  function withTypo(word) {
    if (word.length < MIN_TYPO_LENGTH) return asTyped(word);
    // To MiniSearch two swapped letters are two typos, so those spellings are asked for by name.
    return grade({ queries: [{ queries: [word], fuzzy: 1 }, ...swapsOf(word)] });
  }

  return { asTyped, withTypo };
}

/** A resort has to match every word, and is only as good as its worst match. */
const worstOf = (gradings) =>
  gradings.reduce((worst, grades) => worst.map((grade, id) => Math.min(grade, grades[id])));

/** Returns a search that gives the best matches first, and the best-known resorts for no text. */
export function createResortSearch(unranked) {
  const resorts = unranked.toSorted((one, other) => one.rank - other.rank);
  const { asTyped, withTypo } = createGraders(resorts);
  const keys = resorts.map(({ name, aliases }) =>
    [name, ...aliases].flatMap(spellingsOf).map(nameKey),
  );

  /** By grade, and within a grade the best known first. */
  function bestFirst(grades) {
    const byGrade = Array.from({ length: EXACT_GRADE + 1 }, () => []);
    grades.forEach((grade, id) => grade > 0 && byGrade[grade].push(resorts[id]));
    return [].concat(...byGrade.reverse());
  }

  function matchesFor(words) {
    if (words.length === 0) return [];
    const key = nameKey(words);
    const runTogether = asTyped(words.join(''));
    const grades = worstOf(words.map(asTyped)).map((wordByWord, id) => {
      const grade = Math.max(wordByWord, runTogether[id]);
      return grade > 0 && keys[id].includes(key) ? EXACT_GRADE : grade;
    });

    const matches = bestFirst(grades);
    if (matches.length >= FEW_MATCHES || grades.includes(EXACT_GRADE)) return matches;
    return [...new Set([...matches, ...bestFirst(worstOf(words.map(withTypo)))])];
  }

  return (query) => {
    if (!query.trim()) return resorts.slice(0, MAX_MATCHES);
    for (const words of readingsOf(query)) {
      const matches = matchesFor(words);
      if (matches.length > 0) return matches.slice(0, MAX_MATCHES);
    }
    return [];
  };
}

/** The query as it is, then without "ski resort" and its like, then without a last "VT". */
function* readingsOf(query) {
  const words = wordsOf(query);
  const essential = wordsWithoutFiller(query);
  yield words;
  if (essential.join() !== words.join()) yield essential;
  if (essential.at(-1)?.length === STATE_CODE_LENGTH) yield essential.slice(0, -1);
}

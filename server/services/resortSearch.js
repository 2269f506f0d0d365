import MiniSearch from 'minisearch';

const MAX_RESULTS = 100;

const fold = (word) => word.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

/** Returns a search that gives the best matches first, and the best-known resorts for no text. */
export function createResortSearch(resorts) {
  const ranked = resorts.toSorted((a, b) => a.rank - b.rank);
  const index = new MiniSearch({ fields: ['name', 'aliases', 'region'], processTerm: fold });
  index.addAll(ranked.map((resort, id) => ({ ...resort, id })));

  return (query = '') => {
    if (!query.trim()) return ranked.slice(0, MAX_RESULTS);
    return index
      .search(query, { prefix: true, fuzzy: 1, combineWith: 'AND', boost: { name: 3 } })
      .slice(0, MAX_RESULTS)
      .map(({ id }) => ranked[id]);
  };
}

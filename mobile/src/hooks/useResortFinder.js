import { useState } from 'react';

import { useResortSearch } from './useResorts';

/** What a resort picker needs: the typed text, and the resorts that match it. */
export function useResortFinder() {
  const [search, setSearch] = useState('');
  return { search, setSearch, query: useResortSearch(search) };
}

import { useState } from 'react';

import { useResortSearch } from './useResorts';

/** What a resort picker needs: the typed text, and the resorts that match it once the picker is open. */
export function useResortFinder() {
  const [search, setSearch] = useState('');
  const [open, noteOpen] = useState(false);
  return { search, setSearch, noteOpen, query: useResortSearch(search, open) };
}

import { COUNTRY_NAMES } from '@ski-buddy/rules';
import { useEffect } from 'react';

import { dotted } from '../utils/words';
import { SearchSheet } from './overlays/PickerSheet';

/** Valais, Switzerland */
export const whereIs = ({ region, country }) =>
  [region, COUNTRY_NAMES[country]].filter(Boolean).join(', ');

const optionOf = ({ resort, why, icon = 'image-filter-hdr' }) => ({
  value: resort.id,
  label: resort.name,
  detail: dotted(why, whereIs(resort)),
  icon,
  resort,
});

/**
 * Picks a resort, with the `finder` from useResortFinder. Until something is typed, the
 * `suggested` ones `{ resort, why, icon }` come first.
 */
export function ResortSheet({
  finder,
  suggested = [],
  title = 'Choose a resort',
  onPick,
  ...sheet
}) {
  const { search, setSearch, noteOpen, query } = finder;
  useEffect(() => noteOpen(sheet.open), [noteOpen, sheet.open]);
  const found = (query.data ?? []).map((resort) => ({ resort }));
  const entries = search.trim() ? found : [...suggested.filter(({ resort }) => resort), ...found];
  const options = entries
    .map(optionOf)
    .filter((option, index, all) => all.findIndex(({ value }) => value === option.value) === index);
  return (
    <SearchSheet
      title={title}
      searchLabel="Search resorts"
      search={search}
      onSearch={setSearch}
      query={query}
      options={options}
      onChange={(_, option) => onPick(option.resort)}
      {...sheet}
    />
  );
}

import { filtersInUse, perksOf, Refusal, usesPaidFilters } from '../../../rules/index.js';
import { ageOf } from '../shared/riderViews.js';
import { unlistedFor } from '../shared/visibility.js';

const overlaps = (wanted, held) => held.some((value) => wanted.includes(value));

// The dearest tests come last.
const TESTS = {
  ability: (wanted, rider) => wanted.includes(rider.ability),
  sport: (wanted, rider) => rider.sport === 'both' || wanted.includes(rider.sport),
  gender: (wanted, rider) => wanted.includes(rider.gender),
  language: (wanted, rider) => overlaps(wanted, rider.languages),
  interest: (wanted, rider) => overlaps(wanted, rider.interests),
  passId: (wanted, rider) => overlaps(wanted, rider.passIds),
  nationality: (wanted, rider) => wanted.includes(rider.nationality),
  minExperience: (years, rider) => (rider.experience ?? 0) >= years,
  minAge: (years, rider, now) => ageOf(rider, now) >= years,
  maxAge: (years, rider, now) => ageOf(rider, now) <= years,
};

/** A test of whether a rider passes every filter. */
export function matcherFor(filters, now) {
  const inUse = filtersInUse(filters);
  const tests = Object.keys(TESTS)
    .filter((name) => inUse.includes(name))
    .map((name) => TESTS[name].bind(null, filters[name]));
  return (rider) => tests.every((test) => test(rider, now));
}

export function requireAllowedFilters(me, filters, now) {
  if (usesPaidFilters(filters) && !perksOf(me, now).allFilters) throw new Refusal('limit_filters');
}

/** A roster as one viewer may see it through their filters: `shows` a listing, or all `hidden` ones. */
export function rosterSeenBy({ viewer, finds }, { table, today }, filters, now) {
  requireAllowedFilters(viewer, filters, now);
  const matches = filtersInUse(filters).length > 0 && matcherFor(filters, now);
  const shows = ({ rider }) => finds(rider) && (!matches || matches(rider));
  function hidden() {
    const unlisted = unlistedFor(viewer).flatMap((id) => table.get(id) ?? []);
    const suspects = matches ? table.listings : [...new Set([...unlisted, ...table.guarded])];
    return suspects.filter((listing) => !shows(listing));
  }
  return { table, today, shows, hidden };
}

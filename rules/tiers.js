/** What each tier allows. */
export const TIERS = {
  free: {
    requestsPerDay: 5,
    trips: 1,
    eventsPerWeek: 1,
    mapRiders: 50,
    anyResort: false,
    note: false,
    allFilters: false,
    alerts: false,
  },
  pro: {
    requestsPerDay: Infinity,
    trips: Infinity,
    eventsPerWeek: Infinity,
    mapRiders: Infinity,
    anyResort: true,
    note: true,
    allFilters: true,
    alerts: true,
  },
};

export const FREE_FILTERS = ['ability', 'sport'];

export const TRIAL_DAYS = 7;
export const PLAN_MONTHS = { monthly: 1, yearly: 12 };

export const tierOf = ({ proUntil }, now) =>
  proUntil && new Date(proUntil) > now ? 'pro' : 'free';

export const perksOf = (rider, now) => TIERS[tierOf(rider, now)];

/** Whether the rider may have marks at this resort. Marks elsewhere are kept, but hidden. */
export const mayMarkAt = (rider, resortId, now) =>
  resortId === rider.homeResortId || perksOf(rider, now).anyResort;

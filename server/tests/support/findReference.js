// Find as the rules describe it, with no index, no cache, and no code shared with the server.

const DAY = 86_400_000;
const HALVES = { am: ['am'], pm: ['pm'], all: ['am', 'pm'] };

export const ZONES = { zermatt: 'Europe/Zurich', cervinia: 'Europe/Rome', vail: 'America/Denver' };
const LINKED = ['zermatt', 'cervinia'];

const dateIn = (timeZone, now) => now.toLocaleDateString('sv-SE', { timeZone });

export const dateAt = (resortId, now, daysAhead) =>
  new Date(Date.parse(dateIn(ZONES[resortId], now)) + daysAhead * DAY).toISOString().slice(0, 10);

export const isPaid = (rider, now) => new Date(rider.proUntil) > now;

const windowAt = (resortId, now) =>
  Array.from({ length: 14 }, (_, at) => dateAt(resortId, now, at));

function dayOf(rider, resortIds, date, now) {
  const days = resortIds.flatMap((resortId) => {
    const day = dayAt(rider, resortId, date, now);
    return day ? { resortId, ...day } : [];
  });
  const halves = new Set(days.flatMap(({ slot }) => HALVES[slot]));
  return { days, slot: halves.size > 1 ? 'all' : [...halves][0] };
}

function dayAt(rider, resortId, date, now) {
  const shown = rider.homeResortId === resortId || isPaid(rider, now);
  const slot = shown && rider.marks[`${resortId} ${date}`];
  if (slot) return { slot, visiting: false };
  const covers = (trip) =>
    trip.resortId === resortId && trip.startDate <= date && date <= trip.endDate;
  return rider.trips.some(covers) ? { slot: 'all', visiting: true } : null;
}

function ageOf({ birthDate, timeZone }, now) {
  const asNumber = (date) => Number(date.replaceAll('-', ''));
  return Math.floor((asNumber(dateIn(timeZone, now)) - asNumber(birthDate)) / 10_000);
}

function passes(rider, filters, now) {
  const held = {
    ability: [rider.ability],
    sport: rider.sport === 'both' ? ['ski', 'snowboard'] : [rider.sport],
    gender: [rider.gender],
    language: rider.languages,
    interest: rider.interests,
    passId: rider.passIds,
    nationality: [rider.nationality],
  };
  return Object.entries(filters).every(([name, wanted]) => {
    if (name === 'minAge') return ageOf(rider, now) >= wanted;
    if (name === 'maxAge') return ageOf(rider, now) <= wanted;
    if (name === 'minExperience') return rider.experience >= wanted;
    return wanted.some((value) => held[name].includes(value));
  });
}

function isFoundBy(viewer, rider, now) {
  if (rider.askedUntil[viewer.id] > now || viewer.askedUntil[rider.id] > now) return true;
  return rider.whoCanAsk === 'women' ? viewer.gender === 'woman' : rider.whoCanAsk !== 'nobody';
}

/** The 14 days of a resort as a viewer should get them: each with its counts and ranked `cards`. */
export function referenceDays({
  riders,
  viewer,
  resortId,
  filters: { scope, slot: half, ...filters },
  now,
}) {
  const resortIds = scope === 'area' && LINKED.includes(resortId) ? LINKED : [resortId];
  const dates = windowAt(resortId, now);
  const halvesOf = (rider) =>
    dates.flatMap((date) =>
      (HALVES[dayOf(rider, resortIds, date, now).slot] ?? []).map((half) => date + half),
    );
  const inCommon = (mine, theirs) => mine.filter((value) => theirs.includes(value)).length;

  const ranked = riders
    .filter(
      (rider) => rider !== viewer && isFoundBy(viewer, rider, now) && passes(rider, filters, now),
    )
    .filter((rider) => !rider.blocked.has(viewer.id) && !viewer.blocked.has(rider.id))
    .map((rider) => ({
      rider,
      pro: isPaid(rider, now),
      matchingSlots: inCommon(halvesOf(viewer), halvesOf(rider)),
      interests: inCommon(viewer.interests, rider.interests),
    }))
    .sort(
      (one, other) =>
        other.pro - one.pro ||
        other.matchingSlots - one.matchingSlots ||
        other.interests - one.interests ||
        (one.rider.id < other.rider.id ? -1 : 1),
    );

  return dates.map((date) => {
    const cards = ranked.flatMap(({ rider, pro, matchingSlots }) => {
      const { days, slot } = dayOf(rider, resortIds, date, now);
      const day = days.find((one) => !half || HALVES[one.slot].includes(half));
      return day ? { id: rider.id, pro, matchingSlots, ...day, slot } : [];
    });
    const freeIn = (part) =>
      ranked.filter(({ rider }) => halvesOf(rider).includes(date + part)).length;
    return { counts: { date, riders: cards.length, am: freeIn('am'), pm: freeIn('pm') }, cards };
  });
}

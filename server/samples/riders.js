import { ABILITIES, INTERESTS, SLOTS, SPORTS, weekdayOf } from '../../rules/index.js';
import { linkedIdsOf } from '../services/bundledData.js';
import { diceFor } from './dice.js';

const RIDER_COUNT = 200;

/** Each resort with the passes and nationalities that are common there. Zermatt is the busiest. */
const SCENES = {
  zermatt: { passIds: ['ikon'], countries: ['CH', 'DE', 'GB', 'FR', 'IT'] },
  verbier: { passIds: ['epic'], countries: ['CH', 'GB', 'FR', 'SE'] },
  'whistler-blackcomb': { passIds: ['epic'], countries: ['CA', 'AU', 'US', 'GB'] },
  niseko: { passIds: ['ikon'], countries: ['JP', 'AU', 'US'] },
};
export const RESORT_IDS = Object.keys(SCENES);
const HOMES = ['zermatt', ...RESORT_IDS];

// Riders without stories: some spread over one linked area, and three who mark no days at a small hill.
const SMALL_HILL = 'jaun';
const LINKED = ['val-thorens', 'meribel', 'courchevel'];
export const QUIET_RESORT_IDS = [...LINKED, SMALL_HILL];
const QUIET_HOMES = [...Array(6).fill(LINKED).flat(), ...Array(3).fill(SMALL_HILL)];
const QUIET_SCENE = { passIds: [], countries: ['FR', 'CH', 'GB'] };

const LANGUAGE_BY_COUNTRY = { CH: 'de', DE: 'de', FR: 'fr', IT: 'it', SE: 'sv', JP: 'ja' };

const NAMES = {
  woman: 'Mia Lena Chloé Aiko Freya Priya Sofia Ingrid Noor Elsa Giulia Hana Zoë Amara Tess Yuki',
  man: 'Jonas Luca Kenji Mateo Finn Arjun Theo Björn Omar Felix Noah Ren Marco Kofi Liam Émile',
  nonbinary: 'Sam Robin Kai Alex Rin Charlie',
};

export const ACCOUNTS = [
  { email: 'man@example.com', who: 'a free man', name: 'Ben', gender: 'man', pro: false },
  { email: 'woman@example.com', who: 'a free woman', name: 'Nina', gender: 'woman', pro: false },
  { email: 'paid@example.com', who: 'a paid rider', name: 'Petra', gender: 'woman', pro: true },
];

const namesGiven = new Map();

/** Each name is used once at a resort before any is used again, and then with an initial. */
function nextName(resortId, gender) {
  const key = `${resortId} ${gender}`;
  const count = namesGiven.get(key) ?? 0;
  namesGiven.set(key, count + 1);
  const names = NAMES[gender].split(' ');
  const initial = ['', ' K.', ' M.', ' R.'][Math.floor(count / names.length)];
  return names[count % names.length] + initial;
}

function sampleRider(index) {
  const dice = diceFor(`rider:${index}`);
  const account = ACCOUNTS[index];
  const homeResortId =
    QUIET_HOMES[index - RIDER_COUNT] ?? HOMES[account ? 0 : index % HOMES.length];
  const { passIds, countries } = SCENES[homeResortId] ?? QUIET_SCENE;
  const gender = account?.gender ?? (index % 17 ? dice.pick(['woman', 'man']) : 'nonbinary');
  const nationality = dice.pick(countries);

  return {
    email: account?.email ?? `sample${index}@example.com`,
    pro: account?.pro ?? dice.chance(0.08),
    pictures: dice.between(1, 3),
    profile: {
      displayName: `${account?.name ?? nextName(linkedIdsOf(homeResortId)[0], gender)} (sample)`,
      birthDate: `${dice.between(1972, 2005)}-0${dice.between(1, 9)}-${dice.between(10, 28)}`,
      sport: dice.pick(['ski', ...SPORTS]),
      ability: dice.pick([...ABILITIES, 'intermediate', 'advanced']),
      homeResortId,
      passIds: account || dice.chance(0.6) ? passIds : [],
      languages: [...new Set(['en', LANGUAGE_BY_COUNTRY[nationality] ?? 'en'])],
      interests: dice.some(INTERESTS, 4),
      experience: dice.between(1, 15),
      gender,
      nationality,
    },
  };
}

export const SAMPLE_RIDERS = Array.from({ length: RIDER_COUNT + QUIET_HOMES.length }, (_, index) =>
  sampleRider(index),
);

/** A sample's mark for a date never changes. Weekends are busier. */
export function sampleSlot({ email, homeResortId }, date) {
  if (homeResortId === SMALL_HILL) return null;
  const dice = diceFor(`mark:${email}:${date}`);
  return dice.chance(weekdayOf(date) >= 5 ? 0.7 : 0.35) ? dice.pick(SLOTS) : null;
}

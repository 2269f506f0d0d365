import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { countries } from 'countries-list';

import { metresBetween } from '../../rules/index.js';
import { readBundledResorts, readPasses } from '../services/bundledData.js';
import { createResortSearch } from '../services/search/resortSearch.js';
import { zoneNamed } from '../services/zones.js';
import { refused } from './support/client.js';
import { allPages } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const FIRST_RESORT = {
  prefixes: {
    whis: 'whistler-blackcomb',
    zer: 'zermatt',
    'val th': 'val-thorens',
    jackson: 'jackson-hole',
    mamm: 'mammoth-mountain',
  },
  'any case and spacing': {
    VAIL: 'vail',
    '  park   city ': 'park-city',
    'snow bird': 'snowbird',
    bigsky: 'big-sky',
    saasfee: 'saas-fee',
  },
  accents: {
    solden: 'solden',
    Sölden: 'solden',
    soelden: 'solden',
    kitzbuehel: 'kitzbuhel',
    are: 'are',
    meribel: 'meribel',
    'las lenas': 'las-lenas',
    'spindleruv mlyn': 'spindleruv-mlyn',
    roldal: 'roldal',
    bialka: 'bialka-tatrzanska',
    uludag: 'uludag',
  },
  punctuation: {
    'val disere': 'val-disere',
    'val d isere': 'val-disere',
    'Alpe d’Huez': 'alpe-dhuez',
    'smugglers notch': 'smugglers-notch',
    'a basin': 'arapahoe-basin',
  },
  'St and Mt': {
    'st anton': 'st-anton',
    'saint anton': 'st-anton',
    'sankt moritz': 'st-moritz',
    'st gervais': 'saint-gervais',
    'mount baker': 'mt-baker',
    'mt snow': 'mount-snow',
    'mt tremblant': 'tremblant',
    'copper mtn': 'copper-mountain',
  },
  'one typo': {
    wistler: 'whistler-blackcomb',
    whistelr: 'whistler-blackcomb',
    breckinridge: 'breckenridge',
    heavenley: 'heavenly',
    chamonox: 'chamonix',
    ischgel: 'ischgl',
    'jakson hole': 'jackson-hole',
  },
  aliases: {
    breck: 'breckenridge',
    revy: 'revelstoke',
    squaw: 'palisades-tahoe',
    'les 2 alpes': 'les-deux-alpes',
    'plan de corones': 'kronplatz',
    arlberg: 'st-anton',
  },
  'native scripts': {
    ニセコ: 'niseko',
    にせこ: 'niseko',
    白馬: 'hakuba-happo-one',
    苗場スキー場: 'naeba',
    용평: 'yongpyong',
    шерегеш: 'sheregesh',
    Банско: 'bansko',
  },
  'extra words': {
    'vail ski resort': 'vail',
    'Skigebiet Ischgl': 'ischgl',
    'stowe vt': 'stowe',
    'whistler, BC': 'whistler-blackcomb',
    'chamonix france': 'chamonix',
  },
  'the best known first': {
    alta: 'alta',
    cortina: 'cortina-dampezzo',
    aspen: 'aspen-mountain',
    val: 'val-disere',
    vals: 'vals',
    japan: 'niseko',
  },
  namesakes: {
    'crystal mountain': 'crystal-mountain',
    'crystal mountain michigan': 'crystal-mountain-michigan',
    'blue mountain usa': 'blue-mountain-pennsylvania',
    'blue mountain canada': 'blue-mountain',
  },
};

// As a rider whose home resort is Zermatt finds them.
const FIRST_PLACE = {
  visp: 'Visp, Valais',
  zuerich: 'Zürich, Zurich',
  'saint niklaus': 'Sankt Niklaus, Valais',
  innsbruk: 'Innsbruck, Tyrol',
  paris: 'Paris, Île-de-France',
  'paris texas': 'Paris, Texas',
  'Frisco, CO': 'Frisco, Colorado',
  ニセコ: 'Niseko, Hokkaido',
  '': 'Zermatt, Valais',
};

let server;
let rider;

before(async () => {
  server = await startTestServer();
  rider = await server.newRider({ homeResortId: 'zermatt' });
});
after(() => server.stop());

const search = async (list, q, who = rider) =>
  (await who.get(`/${list}?q=${encodeURIComponent(q)}`)).items;

async function firstMatches(list, queries, describeMatch) {
  const found = {};
  for (const q of queries) found[q] = (await search(list, q)).map(describeMatch)[0];
  return found;
}

describe('the bundled list', () => {
  const resorts = readBundledResorts();

  test('has 2,000 well-formed resorts in 50 countries', () => {
    const passIds = readPasses().map(({ id }) => id);
    const isWellFormed = (resort) =>
      /^[a-z0-9-]+$/.test(resort.id) &&
      resort.country in countries &&
      resort.region &&
      Math.abs(resort.lat) < 90 &&
      Math.abs(resort.lng) < 180 &&
      zoneNamed(resort.timeZone) &&
      resort.passIds.every((id) => passIds.includes(id));

    assert.deepEqual(
      resorts.filter((resort) => !isWellFormed(resort)),
      [],
    );
    assert.equal(new Set(resorts.map(({ id }) => id)).size, resorts.length);
    assert.ok(resorts.length >= 2000);
    assert.ok(new Set(resorts.map(({ country }) => country)).size >= 50);
  });

  test('has no resort that its own name and region fail to find', () => {
    const searchResorts = createResortSearch(resorts);
    const isFound = (it) => searchResorts(`${it.name} ${it.region}`).slice(0, 5).includes(it);
    assert.deepEqual(
      resorts.filter((resort) => !isFound(resort)),
      [],
    );
  });
});

describe('resort search', () => {
  for (const [kind, expected] of Object.entries(FIRST_RESORT)) {
    test(kind, async () => {
      assert.deepEqual(
        await firstMatches('resorts', Object.keys(expected), ({ id }) => id),
        expected,
      );
    });
  }

  test('no text lists the best known, page by page, before onboarding too', async () => {
    const resorts = await allPages(await server.signIn(), '/resorts');
    assert.equal(resorts[0].id, 'whistler-blackcomb');
    assert.equal(new Set(resorts.map(({ id }) => id)).size, 100);
  });

  test('text that names nothing finds nothing', async () => {
    for (const q of ['qqzzxx', '.*', '{"$qq":null}', '🎿', 'constructor']) {
      assert.deepEqual(await search('resorts', q), [], q);
    }
  });
});

describe('place search', () => {
  test('finds towns and resorts as riders type them', async () => {
    const label = ({ name, region }) => `${name}, ${region}`;
    assert.deepEqual(await firstMatches('places', Object.keys(FIRST_PLACE), label), FIRST_PLACE);
    assert.deepEqual(await search('places', '.*'), []);
  });

  test('puts what is nearer the home resort first', async () => {
    const coloradan = await server.newRider({ homeResortId: 'vail' });
    assert.equal((await search('places', 'geneva'))[0].country, 'CH');
    assert.equal((await search('places', 'geneva', coloradan))[0].country, 'US');

    const places = await search('places', 'b', coloradan);
    const metres = places.map((place) => metresBetween(place, coloradan.user.homeResort));
    assert.deepEqual(
      metres,
      metres.toSorted((one, other) => one - other),
    );
  });

  test('lists a resort once, not again as its town', async () => {
    const places = await search('places', 'vail colorado');
    assert.deepEqual(
      places.map(({ id }) => id),
      ['vail'],
    );
  });

  test('any place that it lists can be a fixed spot, and no other', async () => {
    for (const q of ['visp', 'verbier', 'ushuaia argentina']) {
      const [place] = await search('places', q);
      assert.deepEqual((await rider.patch('/me', { fixedPlaceId: place.id })).fixedPlace, place);
    }
    await refused(rider.patch('/me', { fixedPlaceId: 'town:46.1:7.7:Home' }), 'invalid');
  });
});

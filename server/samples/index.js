import { DAY, metresBetween, Refusal, todayIn, windowFrom } from '../../rules/index.js';
import { createProfile } from '../controllers/accounts/profile.js';
import { saveAvailability } from '../controllers/calendar/availability.js';
import { uploadPhoto } from '../controllers/shared/photos.js';
import { findResort, searchPlaces } from '../controllers/shared/resorts.js';
import { authIdOf } from '../services/identities.js';
import { drawPicture } from './pictures.js';
import { ACCOUNTS, QUIET_RESORT_IDS, RESORT_IDS, SAMPLE_RIDERS, sampleSlot } from './riders.js';
import { addEvents, addRequestsAndChats, addResortLife, addTrips } from './stories.js';

// Samples go through the controllers, so they obey every rule that real riders do.

const PRO_FOR = 3650 * DAY;
const SPOTS_WITHIN_METRES = 30_000;
// Older than any real edit, so a day changed while signed in as a sample stays changed.
const LONG_AGO = new Date(1).toISOString();

async function addRider(world, { email, pro, pictures, profile }) {
  const authId = authIdOf(world, email);
  if (await world.db.riders.ofAccount(authId)) return;

  const photoIds = [];
  for (let scene = 0; scene < pictures; scene += 1) {
    const upload = { photo: await drawPicture(email, scene), clientId: `sample-${scene}` };
    photoIds.push((await uploadPhoto(world, { authId }, upload)).answer.id);
  }
  const { timeZone } = await findResort(world, profile.homeResortId);
  const proUntil = pro ? new Date(+world.clock.now() + PRO_FOR) : null;
  const record = { ...profile, photoIds, timeZone, proUntil, sample: true };
  await createProfile(world, { authId, email }, record);
}

async function loadSamples(world) {
  const riders = await world.db.riders.activeSamples();
  return SAMPLE_RIDERS.flatMap(({ email }) => riders.find((rider) => rider.email === email) ?? []);
}

const localsAt = (resort, riders) => riders.filter((rider) => rider.homeResortId === resort.id);

async function addStories(world, resorts, todayAt) {
  const riders = await loadSamples(world);
  const [home, away] = resorts;
  await addRequestsAndChats(world, riders, todayAt(home));
  const paidAccount = riders[ACCOUNTS.findIndex(({ pro }) => pro)];
  await addTrips(world, [paidAccount, ...localsAt(home, riders).slice(-4)], away.id, todayAt(away));
  await addTrips(world, localsAt(away, riders).slice(-4), home.id, todayAt(home));

  for (const resort of resorts) {
    const locals = localsAt(resort, riders);
    const { items } = await searchPlaces(world, locals[0], { q: '', limit: 12 });
    const spots = items.filter((place) => metresBetween(place, resort) < SPOTS_WITHIN_METRES);
    await addResortLife(world, resort, locals, [resort, ...spots]);
  }
}

async function bringUpToDate(world, resort, locals, today) {
  for (const rider of locals) {
    const days = windowFrom(today)
      .map((date) => ({ date, slot: sampleSlot(rider, date), editedAt: LONG_AGO }))
      .filter(({ slot }) => slot);
    await saveAvailability(world, rider, { resortId: resort.id, days });
    await world.db.lastSeen.note([rider._id], world.clock.now());
  }
  if (RESORT_IDS.includes(resort.id)) await addEvents(world, resort, locals, today);
}

/** Whoever tries the app can block, suspend or change a sample. That must not stop a later start. */
const unlessRefused = (work) =>
  work.catch((error) => {
    if (!(error instanceof Refusal)) throw error;
  });

/** Adds the samples once, and keeps their days current. Returns what the start-up message names. */
export async function seedSamples(world, onProgress) {
  if (world.settings.mode !== 'local') throw new Error('Samples are for local mode only.');
  const startedAt = world.clock.now();
  const progress = world.connection.db.collection('sampleProgress');
  const done = (await progress.findOne()) ?? {};
  const record = (fields) => progress.updateOne({}, { $set: fields }, { upsert: true });
  const findAll = (ids) => Promise.all(ids.map((id) => findResort(world, id)));
  const [resorts, quietResorts] = [await findAll(RESORT_IDS), await findAll(QUIET_RESORT_IDS)];
  const todayAt = (resort) => todayIn(resort, world.clock.now());

  if (done.riders !== SAMPLE_RIDERS.length) {
    onProgress(`Adding ${SAMPLE_RIDERS.length} sample riders`);
    await Promise.all(SAMPLE_RIDERS.map((sample) => addRider(world, sample)));
    // Recorded first: after an interruption, half the stories are better than a start that fails.
    await record({ riders: SAMPLE_RIDERS.length });
    if (!done.riders) await addStories(world, resorts, todayAt);
  }

  const behind = [...resorts, ...quietResorts].filter(
    (resort) => done[resort.id] !== todayAt(resort),
  );
  const riders = behind.length > 0 ? await loadSamples(world) : [];
  await Promise.all(
    behind.map(async (resort) => {
      await unlessRefused(bringUpToDate(world, resort, localsAt(resort, riders), todayAt(resort)));
      await record({ [resort.id]: todayAt(resort) });
    }),
  );
  await world.db.notices.dropMailsMadeSince(startedAt);
  return { resortNames: resorts.map(({ name }) => name), accounts: ACCOUNTS };
}

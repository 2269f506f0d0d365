import { hash, randomBytes, randomInt } from 'node:crypto';

import { DAY, drawPinOffset, HOUR, LIFETIMES, Refusal } from '../../../rules/index.js';
import { idsOf } from '../../models/record.js';
import { inBatches } from '../../services/batches.js';
import { discardUploads } from './photos.js';

const RANDOM_STEPS = 2 ** 47;

export const sessionIdOf = (token) => hash('sha256', token);

const isUnused = ({ lastUsedAt }, now) => now - lastUsedAt >= HOUR;
const isUnseen = ({ users: [user] }, now) => now - user?.seenAt >= DAY;

async function noteUse(db, sessions, now) {
  const unused = sessions.filter((session) => isUnused(session, now));
  const unseen = sessions.filter((session) => isUnseen(session, now)).flatMap(({ users }) => users);
  await Promise.all([
    unused.length > 0 && db.sessions.noteUse(idsOf(unused), now),
    unseen.length > 0 && db.lastSeen.note(idsOf(unseen), now),
  ]);
}

/** Looks up live sessions with their riders, one query for all the calls that arrive together. */
export const createSessionLookup = ({ db, clock }) =>
  inBatches(async (ids) => {
    const now = clock.now();
    const found = await db.sessions.withUsers(ids);
    const sessions = found.filter(({ lastUsedAt }) => now - lastUsedAt < LIFETIMES.idleSession);
    // The write can wait on a rider whom a transaction holds, so only the calls that need it wait too.
    const noted = noteUse(db, sessions, now);
    return ids.map((id) => {
      const session = sessions.find(({ _id }) => _id === id);
      const needsNote = session && (isUnused(session, now) || isUnseen(session, now));
      return needsNote ? noted.then(() => session) : session;
    });
  });

export async function openSession({ db, clock }, { authId, email, role = 'rider' }) {
  const token = randomBytes(32).toString('base64url');
  await db.sessions.add({
    _id: sessionIdOf(token),
    authId,
    email,
    role,
    lastUsedAt: clock.now(),
    pinOffset: drawPinOffset(() => randomInt(RANDOM_STEPS) / RANDOM_STEPS),
  });
  return token;
}

export const suspensionWords = ({ settings }) =>
  `This account is suspended. To ask why, or to object, write to ${settings.contactEmail}.`;

/** The token's session. Its `rider` is undefined before onboarding. */
export async function requireSession(world, token) {
  const found = typeof token === 'string' && (await world.lookUpSession(sessionIdOf(token)));
  if (!found) throw new Refusal('signed_out');

  const { users, ...session } = found;
  const [user] = users;
  if (user?.suspended && session.role === 'rider') {
    throw new Refusal('signed_out', { message: suspensionWords(world), suspended: true });
  }
  return Object.assign(session, { rider: user?.status === 'active' ? user : undefined });
}

export async function requireAccount(world, token) {
  const session = await requireSession(world, token);
  if (session.role !== 'rider') throw new Refusal('signed_out');
  return session;
}

export async function requireRiderSession(world, token) {
  const session = await requireAccount(world, token);
  if (!session.rider) throw new Refusal('onboarding_needed');
  return session;
}

export const isModerator = ({ settings }, email) =>
  settings.moderatorEmails.includes(email) && email !== settings.review?.email;

export async function requireModerator(world, token) {
  const session = await requireSession(world, token);
  if (session.role !== 'moderator' || !isModerator(world, session.email)) {
    throw new Refusal('not_moderator');
  }
  return session;
}

/** Hashes are compared, so that the time taken tells nothing of the token. */
export function requireOperator({ settings: { metricsToken }, keyedHash }, token) {
  if (!metricsToken) throw new Refusal('not_found');
  if (keyedHash(token ?? '') !== keyedHash(metricsToken)) throw new Refusal('signed_out');
}

export async function signOut(world, { _id, authId, role, rider }) {
  const { db, live } = world;
  // Whoever leaves without a profile leaves no photos behind.
  if (!rider && role === 'rider') await discardUploads(world, { authId });
  if (rider && role === 'rider') await db.pins.removeLive(rider._id);
  await db.sessions.remove(_id);
  live.dropSession(_id);
}

export async function endSessionsOf({ db, live }, rider) {
  await db.sessions.removeOfRider(rider);
  live.dropRider(rider._id);
}

import { retractNews, tellNews } from '../shared/news.js';
import { partnerIdIn } from './chatAccess.js';
import { tellStep, withPair } from './rideSteps.js';
import { rideOn, ridesToComeOf } from './rideViews.js';
import { rideWords } from './rideWords.js';

const offWords = (ride) => `Your ride on ${rideWords(ride)} is off.`;

async function removeRide(tx, { _id: rideId, memberIds }) {
  await tx.db.rides.remove(rideId);
  for (const riderId of memberIds) await retractNews(tx, { riderId, rideId });
}

/** One rider calls a ride off in the open. */
export async function dropRide(tx, pair, ride) {
  await removeRide(tx, ride);
  await tellStep(tx, pair, ride, 'ride_off', {
    full: `called off ${rideWords(ride)}.`,
    neutralText: offWords(ride),
  });
}

export const callOffRide = (world, caller, { id, date, rideId }) =>
  withPair(world, caller, id, async (tx, pair) => {
    const ride = rideId ? pair.rides.find(({ _id }) => _id === rideId) : rideOn(pair.rides, date);
    if (ride) await dropRide(tx, pair, ride);
  });

/**
 * Ends a rider's rides, or only those with one partner, after a block, suspension or deletion. The
 * partner gets the same words for all three, with no name and no cause.
 */
export async function endRidesQuietly(tx, rider, withId) {
  const all = await ridesToComeOf(tx, [rider._id]);
  const rides = all.filter(({ memberIds }) => !withId || memberIds.includes(withId));
  for (const ride of rides) await removeRide(tx, ride);
  await tellNews(
    tx,
    rides.map((ride) => ({
      riderId: partnerIdIn(ride, rider),
      kind: 'ride_off',
      text: offWords(ride),
      mailUntil: ride.endsAt,
    })),
  );
}

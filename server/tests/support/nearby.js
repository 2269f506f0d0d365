import { DAY } from '../../../rules/index.js';

/** Puts a rider in live mode at a position. */
export async function goLive(rider, position) {
  await rider.patch('/me', { visibility: 'live' });
  await rider.put('/me/location', position);
}

/** A rider's entry on the viewer's map, if any. `from` is where the viewer stands. */
export async function pinOf(viewer, rider, from) {
  const { items } = await viewer.get(`/map?${new URLSearchParams({ limit: 100, ...from })}`);
  return items.find(({ id }) => id === rider.id);
}

/** A valid event, two days ahead by the server's clock. */
export const eventDraft = (server, changes) => ({
  title: 'First lifts',
  resortId: 'zermatt',
  meetPoint: 'Sunnegga station',
  startsAt: new Date(+server.clock.now() + 2 * DAY).toISOString(),
  capacity: 8,
  ...changes,
});

/** How often each outcome came, of calls that ran together: 'done', or a refusal's code. */
export async function outcomesOf(calls) {
  const counts = {};
  for (const { reason } of await Promise.allSettled(calls)) {
    const outcome = reason ? (reason.code ?? reason.message) : 'done';
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

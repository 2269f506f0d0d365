import { Cron } from 'croner';

import { closePastEvents } from '../controllers/nearby/eventSeats.js';
import { expireRequests } from '../controllers/requests/requests.js';
import { removeDiscardedPhotos } from '../controllers/shared/photos.js';
import {
  dropExpiredRecords,
  dropPastMarks,
  dropStalePositions,
  forgetDeletedRiders,
} from '../controllers/shared/tidy.js';

// Every process runs every job. Each change is conditional, so it and its event happen once.
const SCHEDULE = {
  '* * * * *': [expireRequests, closePastEvents, dropStalePositions],
  // Hourly, because it is always night at some resort.
  '7 * * * *': [dropPastMarks, removeDiscardedPhotos, dropExpiredRecords, forgetDeletedRiders],
};

export const JOBS = Object.values(SCHEDULE).flat();

/** Starts the schedule, and returns a function that stops it. */
export function startJobs(world) {
  const crons = Object.entries(SCHEDULE).map(
    ([pattern, jobs]) =>
      new Cron(pattern, () => jobs.forEach((job) => world.background.run(() => job(world)))),
  );
  return () => crons.forEach((cron) => cron.stop());
}

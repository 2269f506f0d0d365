import { Cron } from 'croner';

import { closePastEvents } from '../controllers/nearby/eventSeats.js';
import { expireRequests } from '../controllers/requests/requests.js';
import { sendDueMails } from '../controllers/shared/mailQueue.js';
import { removeDiscardedPhotos } from '../controllers/shared/photos.js';
import { queueReminders } from '../controllers/shared/reminders.js';
import { mailModerators } from '../controllers/shared/reportQueue.js';
import {
  dropExpiredRecords,
  dropPastMarks,
  dropStalePositions,
  forgetDeletedRiders,
} from '../controllers/shared/tidy.js';

// Every process runs every job. Each change is conditional, so it and its event happen once.
const SCHEDULE = {
  '* * * * *': [
    expireRequests,
    closePastEvents,
    dropStalePositions,
    queueReminders,
    mailModerators,
  ],
  '*/10 * * * * *': [sendDueMails],
  // Hourly, because it is always night at some resort.
  '7 * * * *': [dropPastMarks, removeDiscardedPhotos, dropExpiredRecords, forgetDeletedRiders],
};

export const JOBS = Object.values(SCHEDULE).flat();

/** Starts the schedule, and returns a function that stops it. */
export function startJobs(world) {
  world.mailQueue.open();
  const crons = Object.entries(SCHEDULE).map(
    ([pattern, jobs]) =>
      new Cron(pattern, () => jobs.forEach((job) => world.background.run(() => job(world)))),
  );
  return function stop() {
    crons.forEach((cron) => cron.stop());
    world.mailQueue.close();
  };
}

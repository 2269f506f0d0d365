import { setTimeout as sleep } from 'node:timers/promises';

import { inBatches } from '../../services/batches.js';
import { flagRidesOn } from '../chats/rides.js';
import { sendAlerts } from './alerts.js';

const GATHER_MS = 250;

/**
 * What follows a save, after it is answered and for many saves at once. A save is
 * `{ rider, resort, changes }`, and a change is `{ date, slot, was }`.
 */
export const createAfterMarkSave = (world) =>
  inBatches(
    async (saves) => {
      await Promise.all([flagRidesOn(world, saves), sendAlerts(world, saves)]);
      return [];
    },
    () => sleep(GATHER_MS),
  );

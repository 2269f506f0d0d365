import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE } from '../../../rules/index.js';
import { byId } from '../../models/record.js';
import { inBatches } from '../../services/batches.js';
import { mailNotices } from './newsMails.js';

// Longer than the mailer waits for a server. A process that dies holds its mails no longer.
const CLAIM_FOR = MINUTE;
// Few, so that a long queue leaves the process to riders' calls.
const RIDERS_AT_ONCE = 8;
const GATHER_MS = 50;

/** Works through the mails that are due. Every process does, and a claim gives each mail to one. */
export function createMailQueue(world) {
  const { db, clock } = world;
  let isOpen = false;

  async function mailRiders(riderIds) {
    const now = clock.now();
    const claimed = await db.notices.claimMails(riderIds, now, new Date(+now + CLAIM_FOR));
    const riders = byId(await db.riders.byIds(riderIds));
    const claimedFor = (id) => claimed.filter(({ riderId }) => riderId === id);
    await Promise.all(riderIds.map((id) => mailNotices(world, riders.get(id), claimedFor(id))));
  }

  async function sendAllDue() {
    while (isOpen) {
      const riderIds = await db.notices.riderIdsWithMailDue(clock.now(), RIDERS_AT_ONCE);
      if (riderIds.length === 0) break;
      await mailRiders(riderIds);
    }
    return [];
  }

  return {
    sendDue: inBatches(sendAllDue, () => sleep(GATHER_MS)),
    open: () => void (isOpen = true),
    close: () => void (isOpen = false),
  };
}

export const sendDueMails = (world) => world.mailQueue.sendDue();

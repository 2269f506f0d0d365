import AsyncLock from 'async-lock';

import { createRosters } from './controllers/calendar/rosters.js';
import { createDelivery } from './controllers/chats/delivery.js';
import { createAfterMarkSave } from './controllers/find/afterMarkSaves.js';
import { createPinScan } from './controllers/nearby/mapClusters.js';
import { createSharedTransactions } from './controllers/shared/groupCommit.js';
import { createMailQueue } from './controllers/shared/mailQueue.js';
import { createSmallPhotoCache } from './controllers/shared/photos.js';
import { createSessionLookup } from './controllers/shared/sessions.js';
import { openDeployment } from './migrations/index.js';
import { createCatalogue, seedResorts } from './models/catalogue.js';
import { openModels } from './models/index.js';
import { createRiderLookup, createScheduleLookup, createTieLookup } from './models/riderCache.js';
import { createAdmission } from './services/admission.js';
import { createApple } from './services/apple.js';
import { createBackground } from './services/background.js';
import { localStore, noStore } from './services/billing.js';
import { keyedHashWith } from './services/identities.js';
import { createMetrics } from './services/metrics.js';
import { createPhotoFiles } from './services/photoFiles.js';

/** Brings a database up to date, and returns its models and its secret. */
export async function prepareDatabase(connection, mode) {
  const { secret } = await openDeployment(connection, mode);
  const db = await openModels(connection);
  await seedResorts(db);
  return { db, secret };
}

/** Everything outside itself that a controller may use. It is each controller's first argument. */
export function createWorld({ secret, ...given }) {
  const { db, connection, settings, clock, log } = given;
  const metrics = createMetrics(given);
  const world = {
    ...given,
    metrics,
    admission: createAdmission((rank) => metrics.shed.inc({ rank })),
    smallPhotos: createSmallPhotoCache(),
    catalogue: createCatalogue(db),
    photoFiles: createPhotoFiles(connection),
    billing: settings.mode === 'local' ? localStore : noStore,
    apple: settings.apple && createApple(settings.apple, clock),
    background: createBackground(log),
    locks: new AsyncLock({ maxPending: Infinity }),
    keyedHash: keyedHashWith(secret),
    scanPins: createPinScan(given),
    lookUpTies: createTieLookup(db),
    lookUpRiders: createRiderLookup(db),
    lookUpSchedules: createScheduleLookup(db),
    lookUpSession: createSessionLookup(given),
  };
  return Object.assign(world, {
    rosters: createRosters(world),
    mailQueue: createMailQueue(world),
    inSharedTransaction: createSharedTransactions(world),
    deliver: createDelivery(world),
    afterMarkSave: createAfterMarkSave(world),
  });
}

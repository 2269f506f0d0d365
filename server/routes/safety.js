import { pageQuery, reportSchema } from '../../rules/index.js';
import { blockRider, listBlocks, unblockRider } from '../controllers/safety/blocks.js';
import { listPastContacts } from '../controllers/safety/contacts.js';
import { fileReport } from '../controllers/safety/reports.js';
import { id, instant, listOf, shape, text } from './answers.js';

export const safetyRoutes = {
  'GET /blocks': {
    summary: 'The riders I have blocked',
    input: pageQuery,
    answer: listOf(shape({ id, displayName: text, createdAt: instant })),
    run: listBlocks,
  },
  'PUT /blocks/:riderId': { summary: 'Block a rider', run: blockRider },
  'DELETE /blocks/:riderId': { summary: 'Unblock a rider', run: unblockRider },
  'POST /reports': {
    summary: 'Report a rider, a message or an event. A note is reported as its rider',
    input: reportSchema,
    answer: shape({ id }),
    creates: true,
    run: fileReport,
  },
  'GET /me/contacts': {
    summary: 'Everyone who asked me or wrote to me in the last 30 days, for reporting',
    input: pageQuery,
    answer: listOf(shape({ id, displayName: text, requestId: id.nullable(), at: instant })),
    run: listPastContacts,
  },
};

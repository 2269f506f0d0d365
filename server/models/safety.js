import { REPORT_REASONS, REPORT_STATES, REPORT_TARGETS } from '../../rules/index.js';
import { enumOf, orNull, recordSchema, uniqueClientKey } from './record.js';

export const Block = recordSchema(
  'blocks',
  { blockerId: String, blockedId: String, createdAt: Date },
  [[{ blockerId: 1, blockedId: 1 }, { unique: true }], [{ blockedId: 1 }]],
);

export const Report = recordSchema(
  'reports',
  {
    reporterId: String,
    accusedId: String,
    // The accused's first account, which stays the same if they delete and sign up again.
    personId: String,
    targetType: enumOf(REPORT_TARGETS),
    targetId: String,
    requestId: orNull(String),
    reason: enumOf(REPORT_REASONS),
    text: orNull(String),
    // A copy of what was reported, as it was then.
    evidence: Object,
    state: enumOf(REPORT_STATES, 'open'),
    // The moderator actions in force, and every action or undo with who did it.
    actions: [String],
    log: [Object],
    createdAt: Date,
    clientKey: String,
  },
  [
    [{ state: 1, createdAt: 1, _id: 1 }],
    [{ accusedId: 1 }],
    [{ personId: 1 }],
    [{ reporterId: 1 }],
    uniqueClientKey,
  ],
);

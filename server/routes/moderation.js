import { z } from 'zod';

import {
  caseSchema,
  codeCheckSchema,
  moderatorActionSchema,
  REPORT_REASONS,
  REPORT_STATES,
  REPORT_TARGETS,
  reportQueueQuery,
  searchQuery,
} from '../../rules/index.js';
import { signInAsModerator } from '../controllers/accounts/signIn.js';
import { takeAction, undoAction } from '../controllers/safety/moderation.js';
import { openCase } from '../controllers/safety/reports.js';
import { listReports, lookUpRiders, readEvidencePhoto } from '../controllers/safety/reportViews.js';
import { count, flag, id, instant, listOf, shape, text } from './answers.js';

const action = text.describe('dismiss, warn, suspend, hide, hide-name, or hide-photo-1 and so on');
const party = shape({ id, displayName: text, status: z.enum(['active', 'suspended', 'deleted']) });

const record = party.extend({
  age: count.nullable(),
  joinedAt: instant.nullable(),
  reports: count,
  warnings: count,
  hidings: count,
});

const outcome = z
  .enum(['done', 'held', 'gone'])
  .describe('held: another action keeps it in force. gone: the content is no longer there');

const evidence = shape({
  displayName: text,
  photoIds: z.array(id),
  note: text,
  noteRequestIds: z.array(id),
  room: text,
  when: text,
  rides: z.array(text),
  message: text,
  title: text,
  meetPoint: text,
  conversation: z.array(shape({ byAccused: flag, text, createdAt: instant })),
}).partial();

const report = shape({
  id,
  targetType: z.enum(REPORT_TARGETS),
  content: z.enum(['message', 'event', 'note', 'photos']).describe('What `hide` hides'),
  reason: z.enum(REPORT_REASONS),
  text: text.nullable(),
  evidence,
  reporter: party.nullable(),
  accused: record,
  otherReports: count,
  state: z.enum(REPORT_STATES),
  actions: z.array(action),
  log: z.array(shape({ action, undo: flag, outcome: outcome.optional(), by: text, at: instant })),
  createdAt: instant,
});

export const moderationRoutes = {
  'POST /moderation/sign-in': {
    summary: 'Sign in as a moderator, with a code from POST /auth/code',
    access: 'public',
    input: codeCheckSchema,
    answer: shape({ token: text }),
    run: signInAsModerator,
  },
  'GET /moderation/reports': {
    summary: 'The queue',
    access: 'moderator',
    input: reportQueueQuery,
    answer: listOf(report, { openCount: count }),
    run: listReports,
  },
  'POST /moderation/reports': {
    summary: 'Open a report on a rider, to act on them',
    access: 'moderator',
    input: caseSchema,
    run: openCase,
  },
  'GET /moderation/riders': {
    summary: 'Look riders up by name or address',
    access: 'moderator',
    input: searchQuery,
    answer: listOf(record),
    run: lookUpRiders,
  },
  'GET /moderation/photos/:id': {
    summary: 'A reported photo, as JPEG',
    access: 'moderator',
    send: (response, bytes) => response.type('jpeg').send(bytes),
    run: readEvidencePhoto,
  },
  'PUT /moderation/reports/:id/:action': {
    summary: 'Dismiss, warn, hide or suspend',
    input: moderatorActionSchema,
    access: 'moderator',
    answer: report,
    run: takeAction,
  },
  'DELETE /moderation/reports/:id/:action': {
    summary: 'Undo an action',
    input: moderatorActionSchema,
    access: 'moderator',
    answer: report,
    run: undoAction,
  },
};

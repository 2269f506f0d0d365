import { z } from 'zod';

import {
  codeCheckSchema,
  MODERATOR_ACTIONS,
  REPORT_REASONS,
  REPORT_STATES,
  REPORT_TARGETS,
  reportQueueQuery,
} from '../../rules/index.js';
import { signInAsModerator } from '../controllers/accounts/signIn.js';
import { listReports, takeAction, undoAction } from '../controllers/safety/moderation.js';
import { count, flag, id, instant, listOf, shape, text } from './answers.js';

const action = z.enum(MODERATOR_ACTIONS);
const party = shape({ id, displayName: text, status: z.enum(['active', 'suspended', 'deleted']) });

const evidence = shape({
  displayName: text,
  photoIds: z.array(id),
  photos: z.array(text).describe('Data URLs'),
  note: text,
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
  reporter: party,
  accused: party,
  otherReports: count,
  state: z.enum(REPORT_STATES),
  actions: z.array(action),
  log: z.array(shape({ action, undo: flag, by: text, at: instant })),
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
    answer: listOf(report),
    run: listReports,
  },
  'PUT /moderation/reports/:id/:action': {
    summary: 'Dismiss, hide or suspend',
    access: 'moderator',
    answer: report,
    run: takeAction,
  },
  'DELETE /moderation/reports/:id/:action': {
    summary: 'Undo an action',
    access: 'moderator',
    answer: report,
    run: undoAction,
  },
};

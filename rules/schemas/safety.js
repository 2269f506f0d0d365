import { z } from 'zod';

import { LIMITS } from '../limits.js';
import { REPORT_REASONS, REPORT_STATES, REPORT_TARGETS } from '../vocabulary.js';
import {
  blankable,
  choiceField,
  idField,
  orAsText,
  pageQuery,
  repeatable,
  textField,
} from './fields.js';

export const reportSchema = z.object({
  targetType: choiceField(REPORT_TARGETS),
  targetId: idField(),
  reason: choiceField(REPORT_REASONS, 'Choose a reason.'),
  text: blankable(textField('The report', { max: LIMITS.reportText })),
  ...repeatable,
});

export const reportQueueQuery = pageQuery.extend({
  state: choiceField(REPORT_STATES).default('open'),
  riderId: idField().optional().describe('Every report on this rider, in any state'),
});

export const moderatorActionSchema = z.object({
  seen: orAsText(z.int()).optional().describe('How many lines of its log the moderator has seen'),
});

export const caseSchema = z.object({ riderId: idField() });

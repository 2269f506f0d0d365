import { z } from 'zod';

import { LIMITS } from '../limits.js';
import { REPORT_REASONS, REPORT_STATES, REPORT_TARGETS } from '../vocabulary.js';
import { blankable, choiceField, idField, pageQuery, repeatable, textField } from './fields.js';

export const reportSchema = z.object({
  targetType: choiceField(REPORT_TARGETS),
  targetId: idField(),
  requestId: blankable(idField()),
  reason: choiceField(REPORT_REASONS, 'Choose a reason.'),
  text: blankable(textField('The report', { max: LIMITS.reportText })),
  ...repeatable,
});

export const reportQueueQuery = pageQuery.extend({
  state: choiceField(REPORT_STATES).default('open'),
});

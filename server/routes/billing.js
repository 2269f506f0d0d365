import { z } from 'zod';

import { PLAN_MONTHS, purchaseSchema } from '../../rules/index.js';
import { purchase, showEntitlement } from '../controllers/accounts/billing.js';
import { flag, instant, shape } from './answers.js';

const entitlement = shape({
  product: z.enum(Object.keys(PLAN_MONTHS)),
  trial: flag,
  expiresAt: instant,
});

export const billingRoutes = {
  'POST /billing/purchase': {
    summary: 'Start the trial, or after it buy a period',
    input: purchaseSchema,
    answer: entitlement,
    creates: true,
    run: purchase,
  },
  'GET /billing/entitlement': {
    summary: 'My running subscription, if any',
    answer: shape({ entitlement: entitlement.nullable(), trialUsed: flag }),
    run: showEntitlement,
  },
};

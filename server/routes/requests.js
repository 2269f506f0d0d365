import { z } from 'zod';

import { recallSchema, requestBoxQuery, requestSchema } from '../../rules/index.js';
import { listRequests } from '../controllers/requests/requestLists.js';
import {
  acceptRequest,
  declineRequest,
  recallRequest,
  sendRequest,
  withdrawRequest,
} from '../controllers/requests/requests.js';
import {
  card,
  commonGround,
  count,
  id,
  instant,
  listOf,
  resort,
  ride,
  shape,
  text,
} from './answers.js';

const request = shape({
  id,
  state: z.enum(['pending', 'accepted', 'not_accepted', 'withdrawn']),
  rider: card,
  note: text.nullable(),
  ride: ride.nullable(),
  resort: resort.nullable(),
  commonGround,
  createdAt: instant,
  expiresAt: instant,
});

export const requestRoutes = {
  'POST /requests': {
    summary: 'Ask a rider',
    input: requestSchema,
    answer: request,
    creates: true,
    run: sendRequest,
  },
  'GET /requests': {
    summary: 'One box of my requests, newest first, with what is left of my day',
    input: requestBoxQuery,
    answer: listOf(request, { leftToday: count.nullable(), resetsAt: instant }),
    run: listRequests,
  },
  'POST /requests/:id/accept': {
    summary: 'Accept, which opens the chat',
    answer: shape({ chatId: id }),
    run: acceptRequest,
  },
  'POST /requests/:id/decline': { summary: 'Decline', run: declineRequest },
  'POST /requests/:id/withdraw': { summary: 'Withdraw my request', run: withdrawRequest },
  'POST /requests/recall': {
    summary: 'Withdraw the request that I sent with this `clientId`. 404 if it never arrived',
    input: recallSchema,
    run: recallRequest,
  },
};

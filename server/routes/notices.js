import { z } from 'zod';

import { pageQuery } from '../../rules/index.js';
import { checkUnsubscribeLink, unsubscribe } from '../controllers/shared/mails.js';
import { dismissNotice, listNotices } from '../controllers/shared/notices.js';
import { day, id, instant, listOf, shape, text } from './answers.js';

const notice = shape({
  id,
  kind: z.enum(['alert', 'event_changed', 'event_cancelled']),
  text,
  eventId: id.optional(),
  resortId: id.optional(),
  date: day.optional(),
  createdAt: instant,
});

const sendPage = (body) => (response) =>
  response.send(`<!doctype html><html lang="en"><title>Ski Buddy mails</title>
<meta name="viewport" content="width=device-width"><meta name="color-scheme" content="light dark">
<main style="font: 1.1rem/1.5 system-ui; max-width: 26rem; margin: 15vh auto; padding: 0 1.5rem">
<h1>Ski Buddy mails</h1>${body}</main>`);

export const noticeRoutes = {
  'GET /notices': {
    summary: 'Alerts and event changes that I have not seen, oldest first',
    input: pageQuery,
    answer: listOf(notice),
    run: listNotices,
  },
  'DELETE /notices/:id': { summary: 'Mark a notice as seen', run: dismissNotice },
  // Opening the link changes nothing, because mail scanners open every link.
  'GET /unsubscribe/:riderId/:key': {
    summary: 'The page behind the unsubscribe link of a mail',
    access: 'public',
    run: checkUnsubscribeLink,
    send: sendPage(
      '<form method="post"><button style="font: inherit; padding: 1rem">Stop mails about requests</button></form>',
    ),
  },
  'POST /unsubscribe/:riderId/:key': {
    summary: 'Stop mails about requests',
    access: 'public',
    run: unsubscribe,
    send: sendPage('<p>No more mails about requests. You can turn them on again in Settings.</p>'),
  },
};

import { z } from 'zod';

import { newsReadSchema, pageQuery } from '../../rules/index.js';
import { dismissNotice, listNews, readNews } from '../controllers/shared/news.js';
import { NEWS_KINDS } from '../controllers/shared/newsKinds.js';
import { checkUnsubscribeLink, unsubscribe } from '../controllers/shared/unsubscribe.js';
import { plainPage } from '../services/plainPage.js';
import { count, day, flag, id, instant, listOf, shape, text } from './answers.js';

const notice = shape({
  id,
  kind: z.enum(Object.keys(NEWS_KINDS).filter((kind) => !NEWS_KINDS[kind].unlisted)),
  text,
  path: text.nullable().describe('The screen of the app that it leads to'),
  read: flag,
  riderId: id.optional(),
  eventId: id.optional(),
  resortId: id.optional(),
  date: day.optional(),
  createdAt: instant,
});

const sendPage = (body) => (response) => response.send(plainPage('Ski Buddy mails', body));

export const noticeRoutes = {
  'GET /notices': {
    summary: 'My news of the last 14 days, newest first',
    input: pageQuery,
    answer: listOf(notice, { unread: count }),
    run: listNews,
  },
  'POST /notices/read': {
    summary: 'Mark my news as read, up to the `createdAt` of the newest that I saw',
    input: newsReadSchema,
    run: readNews,
  },
  'DELETE /notices/:id': { summary: 'Dismiss an item', run: dismissNotice },
  // Opening the link changes nothing, because mail scanners open every link.
  'GET /unsubscribe/:riderId/:key': {
    summary: 'The page behind the unsubscribe link of a mail',
    access: 'public',
    run: checkUnsubscribeLink,
    send: sendPage(
      '<form method="post"><button style="font: inherit; padding: 1rem">Stop all mails but sign-in codes</button></form>',
    ),
  },
  'POST /unsubscribe/:riderId/:key': {
    summary: 'Stop all mails but sign-in codes',
    access: 'public',
    run: unsubscribe,
    send: sendPage(
      '<p>You get no more mails but sign-in codes. You can turn them on again in Settings.</p>',
    ),
  },
};

import { LIFETIMES } from '../../../rules/index.js';
import { noticeIdOf } from '../../models/notice.js';
import { mapPage } from '../../models/pages.js';
import { newId } from '../../models/record.js';
import { NEWS_KINDS, pathOfNotice } from './newsKinds.js';

// The one home of news. A feature says what happened, in the transaction of the change, and the
// stored item, the socket event and the mail follow. A push sender would be one more line here.

const noticeView = (notice) => ({
  id: notice._id,
  kind: notice.kind,
  text: notice.text,
  path: pathOfNotice(notice),
  read: Boolean(notice.read),
  riderId: notice.aboutId,
  eventId: notice.eventId,
  resortId: notice.resortId,
  date: notice.date,
  createdAt: notice.createdAt,
});

function noticeOf({ topic, ...news }, now) {
  const { mail, mailAfter = 0, unlisted = false } = NEWS_KINDS[news.kind];
  return {
    ...news,
    _id: topic ? noticeIdOf(news.riderId, topic) : newId(),
    createdAt: now,
    unlisted,
    ...(mail && { mailAt: new Date(+now + mailAfter) }),
  };
}

const wakeMailQueue = (world) => world.mailQueue.sendDue();

/** Each item holds a notice's fields. One with a `topic` replaces its rider's last on that topic. */
export async function tellNews(tx, items) {
  if (items.length === 0) return;
  const notices = items.map((item) => noticeOf(item, tx.clock.now()));
  await tx.db.notices.replaceAll(notices);
  const listed = notices.filter(({ unlisted }) => !unlisted);
  for (const notice of listed) tx.live.tell([notice.riderId], 'notice:new', noticeView(notice));
  if (listed.length > 0) tx.afterCommit(wakeMailQueue);
}

/** Queues news that is only mailed, unless its rider has had some on that topic. */
export const mailOnce = (tx, items) =>
  tx.db.notices.addMissing(items.map((item) => noticeOf(item, tx.clock.now())));

const announceChange = ({ live }, riderIds) => live.tell(riderIds, 'notice:update', {});

/**
 * Takes back the news that has these field values, and its mail. Those of them that match `keeping`
 * too stay, in their neutral words.
 */
export async function retractNews(tx, having, keeping) {
  const riderIds = await tx.db.notices.readerIdsOf(having);
  if (riderIds.length === 0) return;
  if (keeping) await tx.db.notices.neutralise({ ...having, ...keeping });
  await tx.db.notices.remove(having);
  announceChange(tx, riderIds);
}

/** Changes a rider's name in the news about them, and in its mails that are still to go. */
export async function renameInNews(tx, aboutId, from, to) {
  await tx.db.notices.rename(aboutId, from, to);
  announceChange(tx, await tx.db.notices.readerIdsOf({ aboutId }));
}

export async function listNews({ db, clock }, me, input) {
  const since = new Date(clock.now() - LIFETIMES.notice);
  const page = await db.notices.pageFor(me._id, since, input);
  const isAll = !input.cursor && !page.nextCursor;
  const unread = isAll
    ? page.items.filter(({ read }) => !read).length
    : await db.notices.countUnread(me._id, since);
  return { ...mapPage(page, noticeView), unread };
}

export async function readNews(world, me, { upTo }) {
  if (await world.db.notices.markReadUpTo(me._id, new Date(upTo))) announceChange(world, [me._id]);
}

/** Whoever has read a chat knows its news. */
export async function readNewsOfChat(tx, me, chatId) {
  if (await tx.db.notices.markReadInChat(me._id, chatId)) announceChange(tx, [me._id]);
}

export const dismissNotice = (world, me, { id }) =>
  retractNews(world, { _id: id, riderId: me._id });

import { LIFETIMES } from '../../../rules/index.js';
import { mapPage } from '../../models/pages.js';
import { newId } from '../../models/record.js';

const noticeView = ({ _id, kind, text, eventId, resortId, date, createdAt }) => ({
  id: _id,
  kind,
  text,
  eventId,
  resortId,
  date,
  createdAt,
});

/** Raises each notice now, and keeps it until its rider has seen it. */
export async function postNotices({ db, live, clock }, drafts) {
  const notices = drafts.map((draft) => ({ ...draft, _id: newId(), createdAt: clock.now() }));
  await db.notices.addAll(notices);
  for (const notice of notices) live.tell([notice.riderId], 'notice:new', noticeView(notice));
}

export async function listNotices({ db, clock }, me, page) {
  const since = new Date(clock.now() - LIFETIMES.notice);
  return mapPage(await db.notices.pageFor(me, since, page), noticeView);
}

export async function dismissNotice({ db }, me, { id }) {
  await db.notices.remove(me._id, id);
}

import { MAIL_KINDS, MINUTE, SECOND } from '../../../rules/index.js';
import { isAddressRejected } from '../../services/mailer.js';
import { layOutMail } from '../../services/mailLayout.js';
import { NEWS_KINDS, pathOfNotice } from './newsKinds.js';
import { reminderLines } from './reminders.js';
import { withinRate } from './throttles.js';
import { unsubscribePathOf } from './unsubscribe.js';

const REQUEST_MAILS = { max: 1, per: 15 * MINUTE };
// Longer than a socket takes to notice that its phone has lost the signal.
const LOOK_AGAIN_AFTER = MINUTE;
const FIRST_RETRY = 30 * SECOND;
const LONGEST_RETRY = 10 * MINUTE;

const later = ({ clock }, ms) => new Date(+clock.now() + ms);

const wantsMail = (rider, kind) =>
  rider?.status === 'active' && rider.email && rider.mailsOn && rider.mailKinds?.[kind] !== false;

/** What a notice still has to say, as sentences. Nothing, once it is read or over. */
async function linesOf(world, rider, notice) {
  if (notice.read || notice.mailUntil <= world.clock.now()) return [];
  if (notice.kind === 'reminder') return reminderLines(world, rider, notice.date);
  if (notice.kind === 'message') {
    const chat = await world.db.chats.byId(notice.chatId);
    if (!chat.unread[rider._id]) return [];
  }
  return [notice.mailText ?? notice.text];
}

function mailOf(world, rider, notices, lines) {
  const urlOf = (path) => new URL(path, world.settings.publicUrl).href;
  const [path, ...otherPaths] = new Set(notices.map(pathOfNotice));
  const overview = notices[0].kind === 'message' ? '/chats' : '/news';
  const more = lines.length > 1 ? `, and ${lines.length - 1} more` : '';
  return layOutMail({
    to: rider.email,
    subject: lines[0].replace(/\.$/, '') + more,
    lines,
    url: urlOf(`/app${path && otherPaths.length === 0 ? path : overview}`),
    unsubscribeUrl: urlOf(unsubscribePathOf(world, rider._id)),
  });
}

/**
 * A rider who is there at two looks has had the toast, and gets no mail. An unread message waits
 * on, since its chat gets no other mail until it is read.
 */
async function holdWhilePresent(world, notices) {
  const waits = ({ kind, wasPresent }) => kind === 'message' || !wasPresent;
  const again = { mailAt: later(world, LOOK_AGAIN_AFTER), wasPresent: true, mailTries: 0 };
  await world.db.notices.settleMails(notices.filter(waits), again);
  await world.db.notices.settleMails(
    notices.filter((notice) => !waits(notice)),
    { mailed: false },
  );
}

/** Sends a rider's claimed notices of one kind as one mail, or puts them off, or drops them. */
async function mailTogether(world, rider, kind, claimed) {
  const { db, live, mailer, log } = world;
  const linesEach = await Promise.all(
    claimed.map((notice) => (wantsMail(rider, kind) ? linesOf(world, rider, notice) : [])),
  );
  const notices = claimed.filter((_, index) => linesEach[index].length > 0);
  await db.notices.settleMails(
    claimed.filter((one) => !notices.includes(one)),
    { mailed: false },
  );
  if (notices.length === 0) return;
  if (kind !== 'reminders' && (await live.isPresent(rider._id)))
    return holdWhilePresent(world, notices);

  const rateKey = `mail:${rider._id}`;
  const send = () => mailer.send(mailOf(world, rider, notices, linesEach.flat()));
  try {
    await (kind === 'requests' ? withinRate(world, rateKey, REQUEST_MAILS, send) : send());
  } catch (error) {
    if (error.code === 'too_soon') {
      const { resetAt } = await db.throttles.byKey(rateKey);
      return db.notices.settleMails(notices, { mailAt: resetAt });
    }
    log.error({ error }, 'a mail was not sent');
    const wait = Math.min(FIRST_RETRY * 2 ** (notices[0].mailTries - 1), LONGEST_RETRY);
    return db.notices.settleMails(
      notices,
      isAddressRejected(error) ? { mailed: false } : { mailAt: later(world, wait) },
    );
  }

  await db.notices.settleMails(notices, { mailed: true });
}

/** Deals with the notices that the queue has claimed for a rider. */
export async function mailNotices(world, rider, claimed) {
  const ofKind = (kind) => claimed.filter((notice) => NEWS_KINDS[notice.kind].mail === kind);
  await Promise.all(MAIL_KINDS.map((kind) => mailTogether(world, rider, kind, ofKind(kind))));
}

import { Refusal } from '../../../rules/index.js';
import { throttle } from './throttles.js';
import { lockingRiders } from './transactions.js';

// Never the note: a stranger's words reach a rider only when they choose to open them.
const NEWS = {
  request: {
    subject: 'A rider would like to ride with you',
    line: (name) => `${name} sent you a request on Ski Buddy.`,
    path: '/app/requests',
  },
  acceptance: {
    subject: 'Your request was accepted',
    line: (name) => `${name} accepted your request on Ski Buddy. You can chat now.`,
    path: '/app/chats',
  },
};

const unsubscribeKeyOf = (world, riderId) => world.keyedHash(`unsubscribe:${riderId}`);

/** In-app notices cannot reach a closed app, so a rider who is not connected gets a mail. */
export async function mailIfAway(world, rider, kind, about) {
  const { mode, publicUrl } = world.settings;
  if (mode !== 'serve' || !rider.mailsOn || !rider.email) return;
  if (await world.live.isConnected(rider._id)) return;
  const hourKey = `mail:${rider._id}`;
  try {
    await throttle(world, hourKey, world.rates.mails);
  } catch (error) {
    if (error.code === 'too_soon') return;
    throw error;
  }

  const { subject, line, path } = NEWS[kind];
  const key = unsubscribeKeyOf(world, rider._id);
  const unsubscribeUrl = new URL(`/unsubscribe/${rider._id}/${key}`, publicUrl);
  const mail = {
    to: rider.email,
    subject,
    text: `${line(about.displayName)}

Open Ski Buddy: ${new URL(path, publicUrl)}

To stop these mails: ${unsubscribeUrl}`,
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
  await world.mailer.send(mail).catch(async (error) => {
    await world.db.throttles.reset(hourKey);
    throw error;
  });
}

export function checkUnsubscribeLink(world, _visitor, { riderId, key }) {
  if (key !== unsubscribeKeyOf(world, riderId)) throw new Refusal('not_found');
}

export async function unsubscribe(world, visitor, link) {
  checkUnsubscribeLink(world, visitor, link);
  await lockingRiders(world, [link.riderId], async (tx, rider) => {
    if (!rider || rider.deletedAt) return;
    await tx.db.riderWrites.change(rider._id, { mailsOn: false });
    tx.live.tell([rider._id], 'me:update', {});
  });
}

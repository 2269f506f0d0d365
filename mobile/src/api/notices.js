import { SECOND } from '@ski-buddy/rules';

import { push, raiseLocally } from '../services/push';
import { isForeground, onForegroundChange } from './connectivity';
import { http } from './http';
import { currentSession } from './session';
import { onServerEvent, onSocketConnect } from './socket';

// One notification replaces the last, so each gets time to be read.
const READING_TIME = 6 * SECOND;

export const pushPermissionQuery = {
  queryKey: ['push-permission'],
  queryFn: () => push.register(),
  meta: { transient: true },
};

const eventHref = ({ eventId }) => `/events/${eventId}`;

const KINDS = {
  alert: {
    title: 'Someone to ride with',
    hrefOf: ({ resortId, date }) => `/?resortId=${resortId}&date=${date}`,
  },
  event_changed: { title: 'An event has changed', hrefOf: eventHref },
  event_cancelled: { title: 'An event is cancelled', hrefOf: eventHref },
};

let delivery = Promise.resolve();
let lastRaisedId;

function raise(notice) {
  const { title, hrefOf } = KINDS[notice.kind];
  raiseLocally({ title, body: notice.text, href: hrefOf(notice) });
  lastRaisedId = notice.id;
}

async function raiseEachWaiting(session) {
  const isWatching = () => session && session === currentSession() && isForeground();
  while (isWatching()) {
    const [notice] = (await http.get('/notices', { params: { limit: 1 } })).items;
    if (!notice || !isWatching()) return;
    if (notice.id !== lastRaisedId) raise(notice);
    await http.delete(`/notices/${notice.id}`);
    await new Promise((resolve) => setTimeout(resolve, READING_TIME));
  }
}

/** The server keeps a notice until it is marked seen, so one that fails comes with the next connect. */
function deliver() {
  delivery = delivery.then(() => raiseEachWaiting(currentSession())).catch(() => {});
}

onSocketConnect(deliver);
onForegroundChange(deliver);
onServerEvent('notice:new', deliver);

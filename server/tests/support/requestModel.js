import { DAY, HOUR } from '../../../rules/index.js';

const FORTNIGHT = 14 * DAY;
const pairOf = (a, b) => [a, b].sort().join();

/**
 * The rules of requests and chat as plainly as they can be written, sharing no code with the
 * server. Riders are numbers. Each action returns the error code that it expects, or 'ok'.
 */
export class RequestModel {
  now = 0;
  requests = [];
  blocks = new Set();
  gone = new Map();
  /** By pair: `{ open, texts, endedBy, endedAt }`. */
  chats = new Map();

  isBlocked = (a, b) => this.blocks.has(`${a}>${b}`) || this.blocks.has(`${b}>${a}`);
  isHidden = (a, b) => this.isBlocked(a, b) || this.gone.has(b);
  isFrozen = (a, b) => this.isBlocked(a, b) || this.gone.get(b) === 'suspended';
  chatOf = (a, b) => this.chats.get(pairOf(a, b));
  sent = (from, to) => this.requests.filter((one) => one.from === from && one.to === to);
  isRecent = (at) => this.now - at < FORTNIGHT;
  isPending = (request) => request?.state === 'pending' && this.isRecent(request.at);

  ask(from, to) {
    const recent = this.sent(from, to).filter(({ at }) => this.isRecent(at));
    const endedOnMe = (this.chatOf(from, to)?.endings ?? []).some(
      ({ by, at }) => by === to && this.isRecent(at),
    );
    if (this.isHidden(from, to)) return 'not_found';
    if (this.chatOf(from, to)?.open) return 'already_connected';
    if (this.sent(from, to).some(this.isPending)) return 'already_pending';
    if (this.sent(to, from).some(this.isPending)) return 'request_waiting';
    if (recent.length >= 2 || endedOnMe || recent.some(({ state }) => state === 'declined')) {
      return 'ask_later';
    }
    this.requests.push({ from, to, at: this.now, state: 'pending' });
    return 'ok';
  }

  move(request, actor, other, state) {
    if (!request || this.isHidden(actor, other)) return 'not_found';
    if (state === 'accepted' && request.state === 'accepted') return 'ok';
    if (!this.isPending(request)) return 'not_pending';
    request.state = state;
    if (state === 'accepted') {
      const earlier = this.chatOf(actor, other) ?? { texts: [], endings: [], rides: [] };
      this.chats.set(pairOf(actor, other), { ...earlier, open: true });
    }
    return 'ok';
  }

  accept = (me, other) => this.move(this.sent(other, me).at(-1), me, other, 'accepted');
  decline = (me, other) => this.move(this.sent(other, me).at(-1), me, other, 'declined');
  withdraw = (me, other) => this.move(this.sent(me, other).at(-1), me, other, 'withdrawn');

  say(me, other, text) {
    const chat = this.chatOf(me, other);
    if (!chat) return 'not_found';
    if (!chat.open || this.isHidden(me, other)) return 'chat_closed';
    chat.texts.push(text);
    return 'ok';
  }

  end(me, other) {
    const chat = this.chatOf(me, other);
    if (!chat || this.isFrozen(me, other)) return 'not_found';
    if (chat.open) chat.endings.push({ by: me, at: this.now });
    Object.assign(chat, { open: false, rides: [] });
    return 'ok';
  }

  /** Each ride is all day, on a day counted from the start. That was 10:00, and a day ends at 17:00. */
  ridesOf = (a, b) =>
    (this.chatOf(a, b)?.rides ?? [])
      .filter(({ day }) => this.now < day * DAY + 7 * HOUR)
      .sort((one, other) => one.day - other.day);

  reviseRides(me, other, revise) {
    const chat = this.chatOf(me, other);
    if (!chat || this.isFrozen(me, other)) return 'not_found';
    if (!chat.open || this.gone.has(other)) return 'chat_closed';
    const revised = revise(this.ridesOf(me, other));
    if (typeof revised === 'string') return revised;
    chat.rides = revised;
    return 'ok';
  }

  propose = (me, other, meetPoint, day) =>
    this.reviseRides(me, other, (rides) => [
      ...rides.filter((ride) => ride.day !== day),
      { day, meetPoint, by: me, confirmed: false },
    ]);

  moveNext = (me, other, meetPoint, day) =>
    this.reviseRides(me, other, ([next, ...rest]) => {
      if (!next) return 'plan_changed';
      return rest.some((ride) => ride.day === day)
        ? 'invalid'
        : [...rest, { day, meetPoint, by: me, confirmed: false }];
    });

  confirmNext = (me, other) =>
    this.reviseRides(me, other, ([next, ...rest]) => {
      if (!next) return 'plan_changed';
      return next.by === me ? 'invalid' : [{ ...next, confirmed: true }, ...rest];
    });

  callOffNext = (me, other) => this.reviseRides(me, other, (rides) => rides.slice(1));

  closePending(me, involves) {
    for (const request of this.requests.filter(this.isPending).filter(involves)) {
      request.state = request.from === me ? 'withdrawn' : 'declined';
    }
  }

  block(me, other) {
    this.chatOf(me, other)?.rides.splice(0);
    this.blocks.add(`${me}>${other}`);
    this.closePending(me, ({ from, to }) => pairOf(from, to) === pairOf(me, other));
    return 'ok';
  }

  unblock(me, other) {
    this.blocks.delete(`${me}>${other}`);
    return 'ok';
  }

  remove(me, how) {
    this.gone.set(me, how);
    for (const [pair, chat] of this.chats) if (pair.includes(me)) chat.rides = [];
    this.closePending(me, ({ from, to }) => from === me || to === me);
    return 'ok';
  }

  incoming = (me) =>
    this.requests.filter((one) => one.to === me && this.isPending(one)).map(({ from }) => from);

  listedChats = (me, everyone) =>
    everyone.filter((other) => other !== me && this.chatOf(me, other) && !this.isFrozen(me, other));
}

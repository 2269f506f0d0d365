import ical from 'ical-generator';

import { Refusal } from '../../../rules/index.js';
import { nameOf } from '../shared/riderViews.js';
import { loadRiders } from '../shared/visibility.js';
import { whenWords } from '../shared/words.js';
import { partnerIdIn, requireDirectChat } from './chatAccess.js';
import { rideOn, ridesIn } from './rideViews.js';

/** A ride as iCalendar. Its UID stays through every move, so a second import updates the first. */
export async function rideCalendarFile(world, me, { id, date }) {
  const [chat, { toCome }] = await Promise.all([
    requireDirectChat(world, me, id),
    ridesIn(world, [id]),
  ]);
  const ride = rideOn(toCome, date);
  if (!ride) throw new Refusal('not_found');
  const partner = (await loadRiders(world, chat.memberIds)).get(partnerIdIn(chat, me));

  const event = {
    id: `${ride._id}@ski-buddy`,
    sequence: ride.sequence,
    stamp: world.clock.now(),
    start: ride.startsAt,
    end: ride.endsAt,
    status: ride.confirmed ? 'CONFIRMED' : 'TENTATIVE',
    summary: `Ride with ${nameOf(partner)}`,
    location: [ride.meetPoint, ride.resort.name].filter(Boolean).join(', '),
    description: `${whenWords(ride)}, resort time.`,
    url: new URL(`/app/chats/${id}`, world.settings.publicUrl).href,
  };
  return ical({ prodId: '//Ski Buddy//Rides//EN', events: [event] }).toString();
}

import { sharedSlot } from '@ski-buddy/rules';

import { SLOT_LABELS } from '../../config/labels';
import { clockTime, longDay } from '../../utils/dates';

export const pathOfRide = ({ chatId, id }) => `/chats/${chatId}/plan?ride=${id}`;

/** Where a ride stands, as a badge's props. */
export function rideStatus({ callOff, confirmed, awaitsMe, rider }) {
  if (callOff) {
    return {
      label: `Calling off. ${rider.displayName} is not told yet`,
      icon: 'calendar-remove-outline',
      tone: 'alarm',
    };
  }
  if (confirmed) return { label: 'Confirmed', icon: 'check-circle', tone: 'good' };
  const label = awaitsMe ? 'For you to confirm' : `Waiting for ${rider.displayName}`;
  return { label, icon: 'clock-outline', tone: 'caution' };
}

export const isMineToConfirm = ({ awaitsMe, callOff }) => awaitsMe && !callOff;

/** The ride among these that would have me at another resort on the same half-day. */
export const clashOf = ({ id, resortId, date, slot }, rides) =>
  rides.find(
    (other) =>
      other.id !== id &&
      other.date === date &&
      other.resortId !== resortId &&
      sharedSlot(other.slot, slot),
  );

export const clashWarning = ({ rider, resort }) =>
  `You also ride with ${rider.displayName} at ${resort.name} then.`;

function dropoutWarning({ notFreeIds, rider }) {
  if (notFreeIds.length === 0) return null;
  if (notFreeIds.length > 1) return 'Neither is marked free';
  return notFreeIds[0] === rider.id
    ? `${rider.displayName} is not marked free`
    : 'You are not marked free';
}

export const warningsOf = (ride) =>
  [dropoutWarning(ride), ride.clash && clashWarning(ride.clash)].filter(Boolean);

/** Who, where and when, for someone who does not have the app. */
export function wordsForFriend(rider, rides) {
  const whereAndWhen = ({ meetPoint, resort, date, time, slot }) => [
    `Where: ${[meetPoint, resort.name].filter(Boolean).join(', ')}`,
    `When: ${longDay(date)}, ${time ? `at ${clockTime(time)}` : SLOT_LABELS[slot].toLowerCase()}`,
  ];
  return [
    `I'm meeting ${rider.displayName} (${rider.age}), a rider I found on Ski Buddy.`,
    ...rides.flatMap(whereAndWhen),
    "I'll check in with you afterwards.",
  ].join('\n');
}

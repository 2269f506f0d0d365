import { todayIn } from '@ski-buddy/rules';
import { useQuery } from '@tanstack/react-query';

import { CHATS_KEY } from '../api/chats';
import { serverNow } from '../api/clock';
import { queryClient } from '../api/queryClient';
import { reportFailure } from '../api/reportFailure';
import {
  callOffOutbox,
  confirmRide,
  fetchCalendarFile,
  proposeRide,
  ridesQuery,
  sayWearing,
} from '../api/rides';
import { confirm } from '../components';
import { whenIs } from '../components/requests/rideWords';
import { clashOf, wordsForFriend } from '../components/rides/rideFacts';
import { useMinute } from '../context/time';
import { handOverFile } from '../services/files';
import { shareWithFriend } from '../services/shareWithFriend';
import { useAction } from './useAction';

const toCome = (rides, now) => rides.filter(({ endsAt }) => now < Date.parse(endsAt));

/**
 * My rides to come, soonest first, or only those of one chat. Each also has what this phone knows:
 * when it was checked, a `callOff` that has yet to go, and another ride that it would `clash` with.
 */
export function useRides(chatId) {
  const { data, error, refetch } = useQuery(ridesQuery);
  const callOffs = callOffOutbox.useItems();
  const all = toCome(data?.items ?? [], useMinute());
  const rides = all
    .filter((ride) => !chatId || ride.chatId === chatId)
    .map((ride) => ({
      ...ride,
      checkedAt: data.checkedAt,
      callOff: callOffs.find(({ lane }) => lane === ride.id)?.payload,
      clash: clashOf(ride, all),
    }));
  return { data: data && rides, error, refetch };
}

const useRideAction = (write, options) =>
  useAction(write, { invalidates: [ridesQuery.queryKey, CHATS_KEY], ...options });

export const useProposeRide = (options) => useRideAction(proposeRide, options);
export const useConfirmRide = () => useRideAction(confirmRide);
export const useSayWearing = (ride, options) =>
  useRideAction(({ wearing }) => sayWearing(ride, wearing), options);

export const useAddToCalendar = () =>
  useAction(async (ride) =>
    handOverFile({
      name: `ride-${ride.date}.ics`,
      mimeType: 'text/calendar',
      text: await fetchCalendarFile(ride),
    }),
  );

export const callOff = ({ id, chatId }, extras) =>
  callOffOutbox.add({ chatId, rideId: id, ...extras }).catch(reportFailure);

/** Resolves to whether the rider did call them off. */
export async function askToCallOff(rides) {
  const lines = rides.map(
    (ride) => `${whenIs(ride, todayIn(ride.resort, serverNow()))} with ${ride.rider.displayName}`,
  );
  const [these, them] = rides.length > 1 ? ['these rides', 'them'] : ['this ride', 'it'];
  const sure = await confirm({
    title: `Call off ${these}?`,
    message: [...lines, 'They are told, and your chat stays open.'].join('\n'),
    confirmLabel: `Call ${them} off`,
    cancelLabel: `Keep ${these}`,
    icon: 'calendar-remove-outline',
    danger: true,
  });
  if (sure) rides.forEach((ride) => callOff(ride));
  return sure;
}

/** A ride outlives the mark or trip under it, so a rider who removes one is asked about the ride. */
export async function offerToCallOff(isAffected) {
  const rides = toCome(
    queryClient.getQueryData(ridesQuery.queryKey)?.items ?? [],
    serverNow(),
  ).filter((ride) => isAffected(ride) && callOffOutbox.items(ride.id).length === 0);
  if (rides.length > 0) await askToCallOff(rides);
}

export const tellFriend = (rider, rides = []) => shareWithFriend(wordsForFriend(rider, rides));

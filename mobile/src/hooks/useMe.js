import { TIERS } from '@ski-buddy/rules';
import { useQuery } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';

import { badgesQuery, changeProfile, createProfile, meQuery } from '../api/accounts';
import { deleteAccount } from '../api/deletion';
import { queryClient } from '../api/queryClient';
import { useAccount } from '../context/account';
import { useAction } from './useAction';

const NO_BADGES = { requests: 0, chats: 0 };

/** The signed-in rider, on any screen behind onboarding. */
export const useMe = () => useAccount().me;

/** What the rider's tier allows. */
export const usePerks = () => TIERS[useMe().tier];

export const useBadges = () => useQuery(badgesQuery).data ?? NO_BADGES;

function useProfileWrite(write, { onSuccess, ...options } = {}) {
  return useAction(write, {
    ...options,
    async onSuccess(me, input) {
      await queryClient.cancelQueries(meQuery);
      queryClient.setQueryData(meQuery.queryKey, me);
      return onSuccess?.(me, input);
    },
  });
}

const createInThisZone = (profile) =>
  createProfile({ timeZone: getCalendars()[0].timeZone, ...profile });

export const useCreateMe = (options) => useProfileWrite(createInThisZone, options);

export const useChangeMe = (options) => useProfileWrite(changeProfile, options);

export const useDeleteMe = () => useAction(deleteAccount);

import { Stack } from 'expo-router';

import { UnreadContext } from '../../context/unread';
import { useChatsAhead } from '../../hooks/useChats';
import { useLocationSharing } from '../../hooks/useLocation';
import { useBadges, useMe } from '../../hooks/useMe';
import { useNews } from '../../hooks/useNews';
import { useRidesAhead } from '../../hooks/useRides';
import { useLapse } from './useLapse';
import { useNoticeToasts } from './useNoticeToasts';
import { useStackOptions } from './useStackOptions';

/** Hooks that run for as long as a rider is signed in belong here. */
function RiderStack() {
  useLapse();
  useLocationSharing();
  useNoticeToasts();
  useChatsAhead();
  useRidesAhead();
  const unread = { news: useNews().unread, chats: useBadges().chats };
  return (
    <UnreadContext value={unread}>
      <Stack screenOptions={useStackOptions()}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </UnreadContext>
  );
}

/** Every screen below can count on `useMe()`, even in the moment of signing out. */
export default function RiderLayout() {
  return useMe() ? <RiderStack /> : null;
}

import { Stack } from 'expo-router';

import { UnreadContext } from '../../context/unread';
import { useLocationSharing } from '../../hooks/useLocation';
import { useBadges, useMe } from '../../hooks/useMe';
import { useNews } from '../../hooks/useNews';
import { useLapse } from './useLapse';
import { useNoticeToasts } from './useNoticeToasts';
import { useStackOptions } from './useStackOptions';
import { useStoredAhead } from './useStoredAhead';

/** Hooks that run for as long as a rider is signed in belong here. */
function RiderStack() {
  useLapse();
  useLocationSharing();
  useNoticeToasts();
  useStoredAhead();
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

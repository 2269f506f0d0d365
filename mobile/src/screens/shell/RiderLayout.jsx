import { Stack } from 'expo-router';

import { useChatsAhead } from '../../hooks/useChats';
import { useLocationSharing } from '../../hooks/useLocation';
import { useMe } from '../../hooks/useMe';
import { useLapse } from './useLapse';
import { useNoticeToasts } from './useNoticeToasts';
import { useStackOptions } from './useStackOptions';

/** Hooks that run for as long as a rider is signed in belong here. */
function RiderStack() {
  useLapse();
  useLocationSharing();
  useNoticeToasts();
  useChatsAhead();
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}

/** Every screen below can count on `useMe()`, even in the moment of signing out. */
export default function RiderLayout() {
  return useMe() ? <RiderStack /> : null;
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

// A phone's clock can be set to anything, so the app goes by the server's. How far that is ahead is
// stored, for a start without signal.
const useLead = create(
  persist(() => ({ lead: 0 }), { name: 'clock', storage: createJSONStorage(() => AsyncStorage) }),
);

export const serverNow = () => Date.now() + useLead.getState().lead;

export const onClockChange = useLead.subscribe;

/** The server read its clock between `sentAt` and now. The lead moves only as far as that proves. */
export function noteServerTime(serverTime, sentAt) {
  const { lead } = useLead.getState();
  const proved = Math.max(serverTime - Date.now(), Math.min(lead, serverTime - sentAt));
  if (proved !== lead) useLead.setState({ lead: proved });
}

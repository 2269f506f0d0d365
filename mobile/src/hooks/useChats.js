import { router } from 'expo-router';

import {
  cachedChat,
  chatList,
  chatQuery,
  CHATS_KEY,
  endConnection,
  joinRoom,
  leaveRoom,
  suggestedRoomsQuery,
} from '../api/chats';
import { discardUnsent, messageOutbox, useDrafts } from '../api/messages';
import { useAction } from './useAction';
import { usePagedList, useScreenQuery } from './useScreenQuery';

/** The list, with what this phone alone knows of each chat: its draft, and unsent messages. */
export function useChats() {
  const drafts = useDrafts(({ byChat }) => byChat);
  return {
    query: usePagedList(chatList),
    drafts,
    unsentIds: messageOutbox.useLanes(),
  };
}

/** Until the chat itself is known, its row of the list stands in for it. */
export function useChat(id) {
  const { data, error, refetch, isFetchedAfterMount } = useScreenQuery(chatQuery(id));
  const chat = data ?? (error?.code === 'not_found' ? undefined : cachedChat(id));
  return { data: chat, error, refetch, isFresh: isFetchedAfterMount && !error };
}

export const useSuggestedRooms = () => useScreenQuery(suggestedRoomsQuery).data?.items ?? [];

export const useJoinRoom = () =>
  useAction(joinRoom, {
    invalidates: [chatList.queryKey, suggestedRoomsQuery.queryKey],
    onSuccess: ({ chatId }) => router.push(`/chats/${chatId}`),
  });

export const useLeaveRoom = ({ onSuccess }) =>
  useAction(leaveRoom, {
    invalidates: [suggestedRoomsQuery.queryKey],
    onSuccess(_answer, chatId) {
      discardUnsent((message) => message.chatId === chatId);
      onSuccess();
    },
  });

export const useEndConnection = () => useAction(endConnection, { invalidates: [CHATS_KEY] });

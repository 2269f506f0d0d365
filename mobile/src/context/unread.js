import { createContext, use } from 'react';

export const UnreadContext = createContext({ news: 0, chats: 0 });

/** How many items of `news` and how many messages in `chats` are unread. */
export const useUnread = () => use(UnreadContext);

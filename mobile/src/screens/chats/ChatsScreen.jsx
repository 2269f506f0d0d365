import { router } from 'expo-router';

import { EmptyState, RoundButton, Section, TabScreen } from '../../components';
import { ChatRow } from '../../components/chat/ChatRow';
import { useDateIn } from '../../context/time';
import { useChats } from '../../hooks/useChats';
import { useMe } from '../../hooks/useMe';
import { Rooms } from './Rooms';

export default function ChatsScreen() {
  const me = useMe();
  const today = useDateIn();
  const { query, drafts, unsentIds } = useChats();

  const renderItem = (chat) => (
    <ChatRow
      chat={chat}
      meId={me.id}
      today={today}
      draft={drafts[chat.id]}
      unsent={unsentIds.includes(chat.id)}
      onPress={() => router.push(`/chats/${chat.id}`)}
    />
  );
  const empty = (
    <EmptyState
      icon="chat-outline"
      title="No chats yet"
      message="A chat opens when you or another rider accepts a request."
      action={{ label: 'Find riders', onPress: () => router.navigate('/') }}
    />
  );
  const footer = (
    <Section title="Rooms to join" hint="Group chats for a resort or a season pass.">
      <Rooms />
    </Section>
  );

  return (
    <TabScreen
      overline="Riders and rooms"
      title="Chats"
      actions={
        <RoundButton
          variant="band"
          icon="forum-plus-outline"
          label="Rooms"
          onPress={() => router.push('/rooms')}
        />
      }

      list={{ query, renderItem, empty, footer }}
    />
  );
}

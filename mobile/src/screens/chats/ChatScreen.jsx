import { router, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Callout, PushedScreen, QueryState, Spinner } from '../../components';
import { CHAT_ICONS, ROOM_KINDS } from '../../components/chat/ChatRow';
import { PinnedRide } from '../../components/rides/PinnedRide';
import { pathOfRide } from '../../components/rides/rideFacts';
import { useChat } from '../../hooks/useChats';
import { useConfirmRide, useRides } from '../../hooks/useRides';
import { space, useGutter, useLargeText } from '../../theme';
import { ChatFooter } from './ChatFooter';
import { ChatMenu } from './ChatMenu';
import { Conversation } from './Conversation';
import { useHistory } from './useHistory';

function Chat({ id }) {
  const query = useChat(id);
  const history = useHistory(id);
  const confirmation = useConfirmRide();
  const rides = useRides(id).data;
  const conversation = useRef(null);
  const largeText = useLargeText();
  const gutter = useGutter();
  const chat = query.data;

  if (!chat) {
    return (
      <PushedScreen title="Chat" backTo="/chats">
        <QueryState query={query} />
      </PushedScreen>
    );
  }

  const { type, title, rider, open, lastRide } = chat;
  return (
    <PushedScreen
      fill
      title={title}
      subtitle={ROOM_KINDS[type]}
      backTo="/chats"
      start={!largeText && <Avatar photo={rider?.photos[0]} icon={CHAT_ICONS[type]} size={44} />}
      actions={<ChatMenu chat={chat} />}
      footer={<ChatFooter chat={chat} onSent={() => conversation.current?.showLatest()} />}
    >
      {type === 'direct' && open && rides && (
        <PinnedRide
          rides={rides}
          again={Boolean(lastRide)}
          confirming={confirmation.isPending}
          onOpen={() => router.push(rides[0] ? pathOfRide(rides[0]) : `/chats/${id}/propose`)}
          onConfirm={() => confirmation.mutate(rides[0])}
        />
      )}
      {history.error && !history.messages && (
        <View style={{ paddingHorizontal: gutter, paddingTop: space.sm }}>
          <Callout
            tone="caution"
            icon="cloud-off-outline"
            title="Earlier messages did not load"
            action={{ label: 'Try again', onPress: history.refetch }}
          />
        </View>
      )}
      {history.messages || history.error ? (
        <Conversation
          ref={conversation}
          chat={chat}
          chatIsFresh={query.isFresh}
          history={history}
        />
      ) : (
        <View role="status" aria-label="Loading messages" style={styles.loading}>
          <Spinner />
        </View>
      )}
    </PushedScreen>
  );
}

/** A notice can swap one chat for another on the same screen. */
export default function ChatScreen() {
  const { id } = useLocalSearchParams();
  return <Chat key={id} id={id} />;
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

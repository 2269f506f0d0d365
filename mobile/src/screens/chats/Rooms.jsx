import { useState } from 'react';

import { Button, Card, ListRow, ResortSheet } from '../../components';
import { CHAT_ICONS, ROOM_KINDS } from '../../components/chat/ChatRow';
import { useJoinRoom, useSuggestedRooms } from '../../hooks/useChats';
import { useResortFinder } from '../../hooks/useResortFinder';

function RoomSearch({ onPick, onClose }) {
  const finder = useResortFinder();
  return (
    <ResortSheet
      open
      title="Join a resort's room"
      finder={finder}
      onPick={onPick}
      onClose={onClose}
    />
  );
}

/** The rooms I could join: those of my resort, trips and passes, and any resort's by search. */
export function Rooms() {
  const suggested = useSuggestedRooms();
  const { mutate: join, isPending, variables } = useJoinRoom();
  const [searching, setSearching] = useState(false);

  return (
    <>
      <Card variant="rows">
        {suggested.map((room) => (
          <ListRow
            key={room.type + room.refId}
            icon={CHAT_ICONS[room.type]}
            title={room.title}
            detail={ROOM_KINDS[room.type]}
            end={
              <Button
                compact
                variant="outline"
                label="Join"
                aria-label={`Join ${room.title}`}
                busy={isPending && variables === room}
                onPress={() => join(room)}
              />
            }
          />
        ))}
        <ListRow
          icon="magnify"
          title="Find a resort's room"
          aria-haspopup="dialog"
          onPress={() => setSearching(true)}
        />
      </Card>
      {searching && (
        <RoomSearch
          onPick={({ id }) => join({ type: 'resort', refId: id })}
          onClose={() => setSearching(false)}
        />
      )}
    </>
  );
}

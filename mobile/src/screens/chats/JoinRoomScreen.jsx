import { PushedScreen } from '../../components';
import { Rooms } from './Rooms';

/** The same offer as under the Chats list, for a rider whose list is long. */
export default function JoinRoomScreen() {
  return (
    <PushedScreen
      title="Rooms"
      subtitle="Group chats for a resort or a season pass"
      backTo="/chats"
    >
      <Rooms />
    </PushedScreen>
  );
}

export { default } from '../../src/screens/chats/JoinRoomScreen';

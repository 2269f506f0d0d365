export { default } from '../../../src/screens/chats/ChatsScreen';

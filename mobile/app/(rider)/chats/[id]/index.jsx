export { default } from '../../../../src/screens/chats/ChatScreen';

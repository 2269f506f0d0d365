export { default } from '../../../../src/screens/chats/PlanScreen';

export { MessagesScreen as default } from '../../../src/screens/messaging/MessagesScreen';

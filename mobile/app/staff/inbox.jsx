export { InboxScreen as default } from '../../src/screens/messaging/InboxScreen';

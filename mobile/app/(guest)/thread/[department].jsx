export { ThreadScreen as default } from '../../../src/screens/messaging/ThreadScreen';

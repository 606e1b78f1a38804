export { ThreadScreen as default } from '../../../src/screens/messages/ThreadScreen';

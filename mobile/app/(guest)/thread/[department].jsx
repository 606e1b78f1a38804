export { ThreadScreen as default } from '../../../src/screens/inbox/ThreadScreen';

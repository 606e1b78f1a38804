export { ProfileScreen as default } from '../../../src/screens/shell/profile/ProfileScreen';

// Writes mobile/ios and mobile/android for a release, from mobile/.env. It needs no SDK.
import { runExpo } from './web/expoExport.js';

runExpo(['prebuild', '--clean', '--no-install'], {
  NODE_ENV: 'production',
  EXPO_NO_GIT_STATUS: '1',
});
console.log(
  'The projects are in mobile/ios and mobile/android. docs/install/phones.md has the next steps.',
);

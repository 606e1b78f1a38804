import { spawnSync } from 'node:child_process';
import { mobile, resolveFromApp } from './paths.js';

/** Runs `expo export` without the network. A failure prints what Expo said, and ends the program. */
export function expoExport(options, env = {}) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [resolveFromApp('expo/bin/cli'), 'export', '--max-workers', '2', ...options],
    {
      cwd: mobile,
      encoding: 'utf8',
      maxBuffer: Infinity,
      env: { ...process.env, ...env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  if (status !== 0) {
    console.error(`${stdout}${stderr}\nThe app could not be built.`);
    process.exit(1);
  }
}

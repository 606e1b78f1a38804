import { spawnSync } from 'node:child_process';
import { mobile, resolveFromApp } from './paths.js';

/** Runs Expo without the network. A failure prints what Expo said, and ends the program. */
export function runExpo(args, env = {}) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [resolveFromApp('expo/bin/cli'), ...args],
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

export const expoExport = (options, env) =>
  runExpo(['export', '--max-workers', '2', ...options], env);

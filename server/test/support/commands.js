import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const FROM_CHECKOUT = [
  process.execPath,
  fileURLToPath(new URL('../../cli/concierge.js', import.meta.url)),
];
const COMMAND_TIMEOUT_MS = 120_000;

const environmentFor = (place, env) => ({
  ...process.env,
  DATABASE_URL: place.databaseUrl ?? '',
  ...env,
});

/** Runs `concierge ...args --data` on a scratch place or a started resort: `{code, output}`. */
export const concierge = (place, args, { input = '', env, launcher = FROM_CHECKOUT } = {}) =>
  new Promise((resolve) => {
    const options = { env: environmentFor(place, env), timeout: COMMAND_TIMEOUT_MS };
    const [program, ...rest] = [...launcher, ...args, '--data', place.dataDir];
    execFile(program, rest, options, (error, stdout, stderr) =>
      resolve({ code: error ? error.code : 0, output: stdout + stderr }),
    ).stdin.end(input);
  });

export async function initFrom(place, resortFile) {
  const path = join(place.dataDir, 'resort.json');
  await writeFile(path, JSON.stringify(resortFile));
  const { code, output } = await concierge(place, ['init', '--from', path]);
  if (code !== 0) throw new Error(output);
}

/** Starts `concierge serve` (or `demo`) in its own process, and resolves once it has printed its address. */
export async function spawnServer(
  place,
  { command = 'serve', port = 0, env, launcher = FROM_CHECKOUT } = {},
) {
  const [program, ...args] = [
    ...launcher,
    command,
    '--data',
    place.dataDir,
    '--port',
    String(port),
  ];
  const child = spawn(program, args, {
    env: environmentFor(place, env),
    cwd: place.dataDir,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'close');
  /** Resolves to the exit code. */
  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return (await exited)[0];
  }
  place.beforeRemoving?.push(() => stop('SIGKILL'));

  let output = '';
  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const address = output.match(/http:\/\/127\.0\.0\.1:\d+(?=\D)/);
        if (address) resolve(address[0]);
      });
    }
    exited.then(() => reject(new Error(output)), reject);
  });

  return { url, pid: child.pid, output: () => output, stop };
}

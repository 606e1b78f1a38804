import { InvalidArgumentError } from 'commander';

import { isClockFarBehind } from '../controllers/clock.js';
import { letSpaceReturn } from '../controllers/operations/upgrade.js';
import { startUpkeep } from '../upkeep.js';
import { openResort, resortCommand } from './resortCommand.js';

const WHY_NOT_LISTENING = {
  EADDRINUSE: ({ port }) =>
    `Port ${port} is already in use. Stop what is using it, or choose another with --port.`,
  EACCES: ({ port }) =>
    `This user may not listen on port ${port}. Choose one above 1023 with --port.`,
  EADDRNOTAVAIL: ({ host }) => `${host} is not an address of this machine. Check --host.`,
  ENOTFOUND: ({ host }) => `${host} is not an address of this machine. Check --host.`,
};

function readPort(typed) {
  if (!/^\d+$/.test(typed) || typed > 65535)
    throw new InvalidArgumentError('Expected a number from 0 to 65535.');
  return Number(typed);
}

export const withAddressOptions = (command) =>
  command
    .option('--port <number>', 'the port to listen on', readPort, 3000)
    .option('--host <address>', 'the address to listen on', '127.0.0.1');

/** Serves until SIGTERM or Ctrl-C, then finishes what is in progress. Resolves to the address once listening. */
export async function serveUntilStopped(ctx, { port, host }) {
  // Loaded here, so that the other commands start without Express.
  const { startServer } = await import('../server.js');
  const server = await startServer(ctx, { port, host }).catch((error) => {
    throw new Error(WHY_NOT_LISTENING[error.code]?.({ port, host }) ?? error.message);
  });
  const stopUpkeep = startUpkeep(ctx);

  let stopping;
  async function stop() {
    await Promise.all([server.stop(), stopUpkeep()]);
    await ctx.database.close();
    ctx.log.info('stopped');
  }
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => (stopping ??= stop()));
  return server.url;
}

export function addServeCommand(program) {
  withAddressOptions(
    resortCommand(program, 'serve', 'upgrade the database if need be, then serve'),
  ).action(async ({ data, ...address }) => {
    const ctx = await openResort(data);
    letSpaceReturn(ctx);
    const url = await serveUntilStopped(ctx, address);
    const state = isClockFarBehind(ctx) ? 'waiting for the right time' : 'open';
    ctx.log.info(`${ctx.resort.name} is ${state} at ${url}/app/`);
  });
}

import { EventEmitter, once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

const WAIT_MS = 10_000;

/** A real SMTP server on loopback. `next()` gives each mail once: `{from, sender, to, body, code}`. */
export async function startMailServer(port = 0) {
  const mails = [];
  const arrivals = new EventEmitter();
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      const message = await text(stream);
      const body = message.slice(message.indexOf('\r\n\r\n'));
      const [code] = body.match(/\b\d{6}\b/) ?? [];
      const [, sender] = message.match(/^From: (.*)/m);
      const [{ address: to }] = envelope.rcptTo;
      mails.push({ from: envelope.mailFrom.address, sender, to, body, code });
      arrivals.emit('mail');
      done();
    },
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  let taken = 0;

  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    mails,
    async next() {
      while (taken === mails.length)
        await once(arrivals, 'mail', { signal: AbortSignal.timeout(WAIT_MS) });
      return mails[taken++];
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}

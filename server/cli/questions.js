import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';

import { faultOf, inEnglish } from '@concierge/rules/faults';

/** Runs `interview(ask)`. `ask(question, schema, {secret})` repeats until the schema takes the answer. */
export async function withQuestions(interview) {
  let muted = false;
  const output = new Writable({
    write(chunk, encoding, done) {
      if (!muted) process.stdout.write(chunk);
      done();
    },
  });
  const terminal = createInterface({ input: process.stdin, output, terminal: process.stdin.isTTY });
  const answers = terminal[Symbol.asyncIterator]();

  async function ask(question, schema, { secret = false } = {}) {
    terminal.setPrompt(`${question}: `);
    terminal.prompt();
    muted = secret;
    const { value, done } = await answers.next();
    muted = false;
    if (secret) console.log();
    if (done) throw new Error(`No answer was given for “${question}”, so nothing was changed.`);

    const answer = schema.safeParse(value, { reportInput: true });
    if (answer.success) return value;
    const { code, ...details } = faultOf(answer.error.issues[0]);
    console.log(inEnglish(code, details));
    return ask(question, schema, { secret });
  }

  try {
    return await interview(ask);
  } finally {
    terminal.close();
  }
}

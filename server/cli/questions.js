import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';

function describeLength({ code, minimum, maximum }) {
  if (code === 'too_big') return `Use at most ${maximum} characters`;
  if (code !== 'too_small') return undefined;
  return minimum > 1 ? `Use at least ${minimum} characters` : 'This can’t be empty';
}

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

    const answer = schema.safeParse(value, { error: describeLength });
    if (answer.success) return value;
    console.log(answer.error.issues[0].message);
    return ask(question, schema, { secret });
  }

  try {
    return await interview(ask);
  } finally {
    terminal.close();
  }
}

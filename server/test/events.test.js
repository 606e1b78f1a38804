import assert from 'node:assert/strict';
import { test } from 'node:test';

import { recheckSockets, to, whisper } from '../controllers/audiences.js';
import { prune } from '../controllers/operations/prune.js';
import { withResort } from '../controllers/resort.js';
import { Created, once, transaction } from '../controllers/transaction.js';
import { findRow, insertRows, updateRow } from '../models/rows.js';
import { at, ids } from './support/sampleResort.js';
import { resortFor } from './support/startResort.js';

const say = transaction((tx, [word, audience = to.guest(ids.anna)]) =>
  tx.announce('word', { word }, [audience]),
);
const wordsHeard = (socket) =>
  socket.frames.filter(({ type }) => type === 'word').map(({ data }) => data.word);

test('a socket hears its own audiences, in order, and replays what it missed', async (t) => {
  const resort = await resortFor(t);
  const anna = await resort.as('anna');
  const first = await anna.socket();
  await say(resort.ctx, ['one']);
  const { id } = await first.next('word');
  first.close();

  await Promise.all(
    [['two'], ['private', to.guest(ids.ren)], ['three', to.stay(ids.mullerStay)]].map((word) =>
      say(resort.ctx, word),
    ),
  );
  const second = await anna.socket(id);
  await say(resort.ctx, ['four', to.everyone]);
  await second.next('word', ({ word }) => word === 'four');
  assert.equal(second.frames[0].type, 'hello');
  assert.deepEqual(wordsHeard(second), ['two', 'three', 'four']);
});

test('a socket is told to resync when its place in the log is gone or was never there', async (t) => {
  const resort = await resortFor(t);
  const anna = await resort.as('anna');
  for (const word of ['one', 'two', 'three']) await say(resort.ctx, [word]);
  await resort.ctx.database.write((db) => db.deleteFrom('events').where('id', '<', 3).execute());

  for (const since of [1, 99, 'soon']) {
    const socket = await anna.socket(since);
    await socket.next('resync');
    assert.deepEqual(wordsHeard(socket), []);
  }
  assert.equal((await (await anna.socket(2)).next('word')).data.word, 'three');
});

test('a failed write leaves no change and no event, and spares those committed with it', async (t) => {
  const resort = await resortFor(t);
  const socket = await (await resort.as('anna')).socket();
  const addVilla = transaction(async (tx, number) => {
    await say(tx, [number]);
    await insertRows(tx.db, 'villas', [{ id: ids[`new${number}`], number }]);
    if (number === 'B') throw new Error('changed my mind');
  });

  const outcomes = await Promise.allSettled(
    ['A', 'B', '12', 'C'].map((number) => addVilla(resort.ctx, number)),
  );
  assert.deepEqual(
    outcomes.map(({ status }) => status),
    ['fulfilled', 'rejected', 'rejected', 'fulfilled'],
  );
  assert.equal(await findRow(resort.db, 'villas', ids.newB), undefined);
  await socket.next('word', ({ word }) => word === 'C');
  assert.deepEqual(wordsHeard(socket), ['A', 'C']);
});

test('a clientId works once for each person', async (t) => {
  const { ctx } = await resortFor(t);
  let made = 0;
  const make = once('thing', {
    work: () => new Created({ id: `thing ${++made}` }),
    reload: (tx, id) => id,
  });
  const call = (who) => make({ ...ctx, actor: { id: ids[who] } }, { clientId: ids.tap });

  assert.deepEqual(await Promise.all(['anna', 'anna', 'ren'].map(call)), [
    new Created({ id: 'thing 1' }),
    'thing 1',
    new Created({ id: 'thing 2' }),
  ]);
});

test('a socket closes when its session ends, before it hears any more', async (t) => {
  const resort = await resortFor(t);
  const socket = await (await resort.as('kitchen')).socket();
  await transaction(async (tx) => {
    await updateRow(tx.db, 'staff', ids.kitchen, { active: false });
    recheckSockets(tx, [to.staffMember(ids.kitchen)]);
    await say(tx, ['secret', to.department('kitchen')]);
  })(resort.ctx);

  assert.equal(await socket.closed, 4401);
  assert.deepEqual(wordsHeard(socket), []);
});

test('a socket closes when the clock ends the stay', async (t) => {
  const resort = await resortFor(t, undefined, { heartbeatMs: 300 });
  const socket = await (await resort.as('anna')).socket();
  resort.clock.set(at(4, '12:00'));
  assert.equal(await socket.closed, 4403);
});

test('a bad token is refused at the upgrade', async (t) => {
  const resort = await resortFor(t);
  await assert.rejects(resort.withToken('nope').socket(), /401/);
});

test('a whisper arrives with no id, and a bad frame gets an error', async (t) => {
  const resort = await resortFor(t);
  const socket = await (await resort.as('anna')).socket();
  await whisper(resort.ctx, 'psst', { soft: true }, [to.guest(ids.anna)]);
  assert.deepEqual(await socket.next('psst'), { type: 'psst', data: { soft: true } });

  socket.raw.send('null');
  socket.send('ping');
  assert.equal((await socket.next('error')).data.error, 'invalid_request');
  await socket.next('pong');
});

test('pruning drops events after two days, but keeps the newest as the log’s place', async (t) => {
  const resort = await resortFor(t);
  const kept = async () => {
    await prune(await withResort(resort.ctx));
    return (await resort.db.selectFrom('events').select('id').execute()).length;
  };
  for (const word of ['one', 'two', 'three']) await say(resort.ctx, [word]);
  resort.clock.set(at(2, '11:00'));
  assert.equal(await kept(), 3);
  resort.clock.set(at(2, '13:00'));
  assert.equal(await kept(), 1);
});

test('an event with a wrong date leaves no gap in the log', async (t) => {
  const resort = await resortFor(t);
  await say(resort.ctx, ['one']);
  await say({ ...resort.ctx, now: () => 0 }, ['two']);
  await say(resort.ctx, ['three']);
  await prune(await withResort(resort.ctx));

  const socket = await (await resort.as('anna')).socket(0);
  await socket.next('word', ({ word }) => word === 'three');
  assert.deepEqual(wordsHeard(socket), ['one', 'two', 'three']);
});

test('a pong names the log’s place, though none of it was for this socket', async (t) => {
  const resort = await resortFor(t);
  const [socket, other] = [await (await resort.as('ren')).socket(), await resort.as('anna')];
  await say(resort.ctx, ['one']);
  const { lastId } = (await other.socket()).hello;
  socket.send('ping');

  assert.ok(lastId > socket.hello.lastId);
  assert.deepEqual((await socket.next('pong')).data, { lastId });
});

test('a crowd that reconnects during writes hears each event once and in order', async (t) => {
  const resort = await resortFor(t);
  const words = Array.from({ length: 40 }, (_, index) => String(index));
  const phones = await Promise.all(words.map(() => resort.as('anna')));
  const joining = [];
  for (const [index, word] of words.entries()) {
    joining.push(phones[index].socket(0));
    await say(resort.ctx, [word]);
  }
  for (const socket of await Promise.all(joining)) {
    await socket.next('word', ({ word }) => word === '39');
    assert.deepEqual(wordsHeard(socket), words);
  }
});

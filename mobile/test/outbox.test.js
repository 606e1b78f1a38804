import { MINUTE } from '@concierge/rules/resortTime';
import { createRig, failure, settle } from './support/outboxRig';

const never = () => new Promise(() => {});
const refuse = (status, error) => () => Promise.reject(failure(status, error));

let rig;
let outbox;
let accept;

beforeEach(async () => {
  jest.useFakeTimers();
  rig = createRig();
  accept = rig.answer;
  outbox = await rig.launch();
});
afterEach(() => jest.clearAllTimers());

async function add(kind, name, id) {
  const added = await outbox.add(kind, { name }, id);
  await settle();
  return added;
}

test('A, B and C keep their order when A fails once, and A keeps its clientId', async () => {
  rig.answer = jest.fn(accept).mockImplementationOnce(refuse(0, 'timeout'));
  for (const name of 'ABC') await add('message', name);
  await settle(1000);

  expect(rig.names()).toEqual(['A', 'A', 'B', 'C']);
  expect(rig.transmitted[1].id).toBe(rig.transmitted[0].id);
  expect(rig.onSent).toHaveBeenCalledTimes(3);
  expect(rig.saved()).toEqual([]);
});

test('a slow photo does not hold up an allergy', async () => {
  rig.answer = (entry) => (entry.kind === 'message' ? never() : accept(entry));
  await add('message', 'photo');
  await add('allergy', 'peanuts');
  expect(outbox.entries().map(({ kind }) => kind)).toEqual(['message']);
});

test('a double tap queues one order, before it is sent and after', async () => {
  await Promise.all([add('order', 'lunch', 'cart'), add('order', 'lunch', 'cart')]);
  await add('order', 'lunch', 'cart');
  expect(rig.names()).toEqual(['lunch']);
});

test('only what was never transmitted can be withdrawn, even after the app is killed', async () => {
  let savedWhenSent;
  rig.answer = () => {
    savedWhenSent = rig.saved();
    return never();
  };
  const first = await add('order', 'first');
  const second = await add('order', 'second');
  expect(savedWhenSent).toMatchObject([{ id: first, attempted: true }]);

  rig.online = false;
  outbox = await rig.launch();
  expect([await outbox.withdraw(first), await outbox.withdraw(second)]).toEqual([false, true]);
  await settle();
  expect(rig.saved()).toMatchObject([{ id: first }]);
  expect(rig.onRemoved).toHaveBeenCalledTimes(1);
});

describe('an order that has waited over 15 minutes', () => {
  async function waitOffline() {
    rig.answer = refuse(0, 'offline');
    const id = await add('order', 'lunch');
    rig.online = false;
    await settle(16 * MINUTE);
    Object.assign(rig, { online: true, answer: accept });
    return id;
  }

  test('is settled without sending if it had arrived', async () => {
    const id = await waitOffline();
    rig.find.mockResolvedValue({ id: 'order-42' });
    outbox.wake();
    await settle();
    expect(rig.transmitted).toHaveLength(1);
    expect(rig.onSent).toHaveBeenCalledWith({ id: 'order-42' }, expect.objectContaining({ id }));
    expect(outbox.entries()).toEqual([]);
  });

  test('waits for the guest if it had not, then goes with the same clientId', async () => {
    const id = await waitOffline();
    outbox.wake();
    await settle(MINUTE);
    expect(outbox.entries()).toMatchObject([{ state: 'stale' }]);

    outbox.resend(id);
    await settle();
    expect(rig.transmitted.map((entry) => entry.id)).toEqual([id, id]);
    expect(outbox.entries()).toEqual([]);
  });
});

test('a refusal is kept with its reason and does not block the next entry', async () => {
  rig.answer = jest.fn(accept).mockImplementationOnce(refuse(422, 'item_unavailable'));
  await add('order', 'sold out');
  await add('order', 'coconut');
  expect(rig.names()).toEqual(['sold out', 'coconut']);
  expect(rig.saved()).toMatchObject([
    { state: 'refused', error: { status: 422, error: 'item_unavailable' } },
  ]);
});

test('an entry that the server keeps failing on is handed to the guest in the end', async () => {
  rig.answer = (entry) => (entry.payload.name === 'A' ? refuse(500, 'failed')() : accept(entry));
  await add('message', 'A');
  await add('message', 'B');
  await settle(2 * MINUTE);
  expect(outbox.entries()).toMatchObject([{ payload: { name: 'A' }, state: 'refused' }]);
});

test('orders wait behind a losing allergy until the guest has answered', async () => {
  rig.answer = jest.fn(accept).mockResolvedValueOnce({ applied: false });
  const edit = await add('allergy', 'peanuts');
  await add('order', 'satay');
  outbox = await rig.launch();
  expect(rig.names()).toEqual(['peanuts']);

  expect(await outbox.resend(edit, { name: 'peanuts again' })).not.toBe(edit);
  await settle();
  expect(rig.names()).toEqual(['peanuts', 'peanuts again', 'satay']);
});

test('a queue that cannot be saved says so, and still sends', async () => {
  Object.assign(rig, { diskIsFull: true, online: false });
  await add('message', 'A');
  expect(outbox.store.getState().saveFailed).toBe(true);

  rig.online = true;
  outbox.wake();
  await settle();
  expect(outbox.store.getState()).toMatchObject({ entries: [], saveFailed: false });
});

test('a session that ends mid-send stops there, and resumes only for the same guest', async () => {
  const posted = jest.fn();
  rig.answer = async (entry, { remember }) => {
    await outbox.close();
    await remember({ photoId: 'photo' });
    return posted();
  };
  await add('message', 'A');
  expect(posted).not.toHaveBeenCalled();

  rig.answer = accept;
  expect((await rig.launch('ren')).entries()).toEqual([]);
  expect(rig.names()).toEqual(['A']);
  await rig.launch('anna');
  expect(rig.names()).toEqual(['A', 'A']);
});

describe('two tabs that have heard nothing of each other', () => {
  let other;

  beforeEach(async () => {
    rig.online = false;
    other = await rig.launch();
  });

  async function reconnect(...tabs) {
    rig.online = true;
    tabs.forEach((tab) => tab.wake());
    await settle();
  }

  test('keep every entry, and send them in the order written', async () => {
    await add('message', 'A');
    await other.add('message', { name: 'B' });
    await add('message', 'C');
    await reconnect(other, outbox);

    expect([...new Set(rig.names())]).toEqual(['A', 'B', 'C']);
    expect(new Set(rig.transmitted.map(({ id }) => id)).size).toBe(3);
    expect(rig.saved()).toEqual([]);
  });

  test('do not send what the other has withdrawn', async () => {
    expect(await other.withdraw(await add('order', 'lunch'))).toBe(true);
    await reconnect(outbox);
    expect(rig.names()).toEqual([]);
    expect(outbox.entries()).toEqual([]);
  });

  test('do not withdraw what the other is sending', async () => {
    rig.answer = never;
    const id = await add('order', 'lunch');
    await reconnect(await rig.launch());
    expect(await outbox.withdraw(id)).toBe(false);
    expect(outbox.entries()).toMatchObject([{ id, attempted: true }]);
  });

  test('ask the server about an old order that the other had tried', async () => {
    rig.answer = never;
    await add('order', 'lunch');
    await reconnect(await rig.launch());
    await settle(16 * MINUTE);
    rig.find.mockResolvedValue({ id: 'order-42' });
    await reconnect(outbox);
    expect(rig.saved()).toEqual([]);
  });
});

test('an outbox saved by release 1.0.0 opens whole', async () => {
  const text = `{"version":1,"entries":[
    {"id":"a","kind":"message","payload":{"name":"photo","hasPhoto":true,"photoId":"p"},"state":"waiting","attempted":true,"queuedAt":1804651200000},
    {"id":"b","kind":"order","payload":{"name":"satay"},"state":"refused","attempted":true,"queuedAt":1804651201000,"error":{"status":409,"error":"price_changed","totalIdr":95000,"message":"The total has changed."}},
    {"id":"c","kind":"order","payload":{"name":"lunch"},"state":"stale","attempted":false,"queuedAt":1804651202000},
    {"id":"d","kind":"allergy","payload":{"name":"peanuts"},"state":"unsettled","attempted":true,"queuedAt":1804651203000,"result":{"applied":false}},
    {"id":"e","kind":"message","payload":{"name":"towels"},"state":"waiting","attempted":false,"queuedAt":1804651204000}]}`;
  const { entries } = JSON.parse(text);
  rig.disk.set('anna', text);
  rig.online = false;
  outbox = await rig.launch();
  expect(outbox.entries()).toEqual(entries);

  rig.online = true;
  outbox.wake();
  await settle();
  expect(rig.transmitted.map(({ id }) => id)).toEqual(['a', 'e']);
  expect(rig.saved()).toEqual(entries.slice(1, 4));
});

test('a later try says when the first was, even after the guest has sent it afresh', async () => {
  const told = [];
  rig.answer = (entry, { firstTriedAt }) => {
    told.push(firstTriedAt);
    return told.length === 1 ? never() : accept(entry);
  };
  const start = Date.now();
  const id = await add('order', 'Lunch');
  await outbox.close();
  await settle(20 * MINUTE);

  outbox = await rig.launch();
  await settle();
  await outbox.resend(id);
  await settle();
  expect(told).toEqual([undefined, start]);
});

test('what a 1.1.0 tab queues after this one opened is sent, once', async () => {
  const entry = { id: 'a', kind: 'allergy', payload: { name: 'peanuts' }, state: 'waiting' };
  rig.disk.set('former anna', JSON.stringify({ version: 1, entries: [entry] }));
  outbox.wake();
  await settle();
  await rig.launch();
  expect(rig.names()).toEqual(['peanuts']);
});

import { createOutboxQueue } from '../src/services/outboxQueue';
import { memoryStorage } from './support/memoryStorage';

const migrations = [
  (entries) => entries.map(({ text }) => ({ body: text })),
  (entries) => entries.map(({ body }) => ({ payload: { body } })),
];
const towels = { payload: { body: 'Towels' } };
const ice = { payload: { body: 'Ice' } };

async function openAndAddIce(saved) {
  const disk = new Map([['anna', JSON.stringify(saved)]]);
  const queue = createOutboxQueue({ storage: memoryStorage(disk), key: 'anna', migrations });
  await queue.load();
  await queue.change((entries) => [...entries, ice]);
  return { shown: queue.store.getState(), saved: JSON.parse(disk.get('anna')) };
}

test.each([
  { version: 1, entries: [{ text: 'Towels' }] },
  { version: 2, entries: [{ body: 'Towels' }] },
  { version: 3, entries: [towels] },
])('an outbox of version $version is brought to the latest', async (older) => {
  const { shown, saved } = await openAndAddIce(older);
  expect(shown.entries).toEqual([towels, ice]);
  expect(saved).toEqual({ version: 3, entries: [towels, ice] });
});

test('what a newer app queued is left untouched, and new entries wait in memory', async () => {
  const newer = { version: 4, entries: [{ says: 'Towels' }] };
  const { shown, saved } = await openAndAddIce(newer);
  expect(saved).toEqual(newer);
  expect(shown).toEqual({ entries: [ice], saveFailed: true, keptForNewerApp: 1 });
});

test('an empty outbox of a newer app is taken over', async () => {
  const { saved } = await openAndAddIce({ version: 4, entries: [] });
  expect(saved).toEqual({ version: 3, entries: [ice] });
});

describe('what an earlier release left under its own key', () => {
  const saved = (...ids) => JSON.stringify({ version: 1, entries: ids.map((id) => ({ id })) });

  async function adopt(disk, storage = memoryStorage(disk)) {
    const queue = createOutboxQueue({ storage, key: 'anna' });
    await queue.adopt('former');
    return queue;
  }

  test('moves over once, and that release never sees a newer entry', async () => {
    const disk = new Map(Object.entries({ anna: saved('a'), former: saved('a', 'b') }));
    const queue = await adopt(disk);
    await queue.change((entries) => [...entries, { id: 'c' }]);
    expect(Object.fromEntries(disk)).toEqual({ anna: saved('a', 'b', 'c'), former: saved() });
  });

  test('stays there too if it could not be saved here', async () => {
    const disk = new Map([['former', saved('a')]]);
    const storage = memoryStorage(disk);
    const update = (key, change) =>
      key === 'anna' ? Promise.reject(new Error('Full')) : storage.update(key, change);
    expect((await adopt(disk, { ...storage, update })).entries()).toEqual([{ id: 'a' }]);
    expect(disk.get('former')).toBe(saved('a'));
  });
});

import { createOutbox } from '../../src/services/outbox';
import { memoryStorage } from './memoryStorage';

export const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

export const failure = (status, error) => Object.assign(new Error(error), { status, error });

/** A phone whose storage outlives the app, and a server that `answer` speaks for. */
export function createRig() {
  const disk = new Map();
  let ids = 0;
  const rig = {
    disk,
    online: true,
    diskIsFull: false,
    transmitted: [],
    answer: async (entry) => ({ id: `record-${entry.id}` }),
    find: jest.fn(async () => null),
    onSent: jest.fn(),
    onRemoved: jest.fn(),
    saved: () => JSON.parse(disk.get('anna')).entries,
    names: () => rig.transmitted.map(({ payload }) => payload.name),
  };

  const usual = {
    onSent: rig.onSent,
    onRemoved: rig.onRemoved,
    send(entry, tools) {
      rig.transmitted.push(entry);
      return rig.answer(entry, tools);
    },
  };
  const kinds = {
    message: { ...usual, lane: 'messages' },
    order: { ...usual, lane: 'orders', staleAfterMinutes: 15, find: rig.find },
    allergy: {
      ...usual,
      lane: 'orders',
      needsAnswer: (result) => result.applied === false,
      holds: (_, later) => later.kind === 'order',
    },
  };
  const memory = memoryStorage(disk);
  const storage = {
    ...memory,
    async update(key, change) {
      if (rig.diskIsFull) throw new Error('No space left');
      await memory.update(key, change);
    },
  };

  rig.launch = async (key = 'anna') => {
    const outbox = createOutbox({
      kinds,
      storage,
      key,
      formerKey: `former ${key}`,
      now: () => Date.now(),
      newId: () => `id-${(ids += 1)}`,
      isOnline: () => rig.online,
    });
    await outbox.open();
    await settle();
    return { ...outbox, entries: () => outbox.store.getState().entries };
  };
  return rig;
}

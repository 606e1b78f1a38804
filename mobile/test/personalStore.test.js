import { storage } from '../src/services/storage';
import { draftText, setDraftText } from '../src/stores/drafts';
import { createPersonalStore } from '../src/stores/personalStore';
import { endSession, onSessionChange, startSession } from '../src/stores/session';

const signIn = (id) => startSession({ token: `token of ${id}`, guest: { id, name: id } });

test('what a late step writes after its session has ended never reaches the next person', async () => {
  await signIn('anna');
  await endSession({ wipe: false });
  // As a message that could no longer be queued is put back.
  setDraftText('message.front', 'My safe will not open');

  await signIn('jonas');
  expect(draftText('message.front')).toBe('');
});

test('a late member that cannot open, as with no signal, is no crash', async () => {
  await signIn('anna');
  const open = jest.fn().mockImplementationOnce(() => {
    throw new Error('offline');
  });
  onSessionChange({ open });
  expect(open).toHaveBeenCalledWith(expect.objectContaining({ id: 'anna' }));
});

describe('a store whose format has changed twice', () => {
  const useTray = createPersonalStore('tray', () => ({ drinks: [] }), [
    ({ drink }) => ({ names: [drink] }),
    ({ names }) => ({ drinks: names.map((name) => ({ name })) }),
  ]);
  const savedTray = async (id) => JSON.parse(await storage.getItem(`person.${id}.stores`)).tray;

  async function signInWith(id, tray) {
    await endSession({ wipe: false });
    await storage.setItem(`person.${id}.stores`, JSON.stringify({ tray: JSON.stringify(tray) }));
    await signIn(id);
  }

  test.each([
    { version: 0, state: { drink: 'tea' } },
    { version: 1, state: { names: ['tea'] } },
    { version: 2, state: { drinks: [{ name: 'tea' }] } },
  ])('opens what version $version saved', async (tray) => {
    await signInWith('ren', tray);
    expect(useTray.getState()).toEqual({ drinks: [{ name: 'tea' }] });
  });

  test('leaves what a newer app saved untouched', async () => {
    const newer = { version: 3, state: { drinks: 'tea' } };
    await signInWith('mia', newer);
    expect(useTray.getState()).toEqual({ drinks: [] });

    useTray.setState({ drinks: [{ name: 'coffee' }] });
    await endSession({ wipe: false });
    expect(JSON.parse(await savedTray('mia'))).toEqual(newer);
  });
});

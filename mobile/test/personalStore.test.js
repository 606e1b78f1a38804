import { draftText, setDraftText } from '../src/stores/drafts';
import { endSession, startSession } from '../src/stores/session';

const signIn = (id) => startSession({ token: `token of ${id}`, guest: { id, name: id } });

test('what a late step writes after its session has ended never reaches the next person', async () => {
  await signIn('anna');
  await endSession({ wipe: false });
  // As a message that could no longer be queued is put back.
  setDraftText('message.front', 'My safe will not open');

  await signIn('jonas');
  expect(draftText('message.front')).toBe('');
});

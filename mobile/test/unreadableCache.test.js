import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { openApp, startResort } from './support/phone';

let resort;
beforeAll(async () => (resort = await startResort()));
afterAll(() => resort.stop());

// Android saves a value of more than about 2 MB, and then fails to read it.
test('saved reads that cannot be read back cost neither the session nor the outbox', async () => {
  const anna = await resort.as('anna');
  const { id, name } = (await anna.get('/me')).data.guest;
  const session = { token: anna.token, person: { role: 'guest', id, name } };
  const unsent = {
    id: '0b6f5c1e-3a52-4c1d-9f0e-7d2a8b4c6e10',
    kind: 'message',
    payload: { department: 'front', body: 'Two more towels' },
    state: 'waiting',
    attempted: false,
    queuedAt: Date.now(),
  };
  await SecureStore.setItemAsync('concierge.session', JSON.stringify(session));
  await AsyncStorage.multiSet([
    [`person.${id}.outbox`, JSON.stringify({ version: 1, entries: [unsent] })],
    [`person.${id}.queries`, 'too big'],
  ]);
  const read = AsyncStorage.getItem.getMockImplementation();
  AsyncStorage.getItem.mockImplementation(async (key) => {
    const text = await read(key);
    if (text === 'too big') throw new Error('Row too big to fit into CursorWindow');
    return text;
  });

  openApp('/');
  await screen.findByText(/Villa 12 · Check-out/);
  await waitFor(async () => {
    const { threads } = (await anna.get('/threads')).data;
    expect(threads.map(({ lastMessage }) => lastMessage?.body)).toContain('Two more towels');
  });
  expect(await read(`person.${id}.queries`)).not.toBe('too big');
});

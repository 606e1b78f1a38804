import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as system from 'expo-notifications';
import { randomUUID } from 'node:crypto';
import { openApp, startResort } from './support/phone';

// A phone on which notifications have not been asked for yet, as Android 13 reports it.
jest.mock('expo-notifications', () => {
  const permission = { status: 'denied', granted: false, canAskAgain: true };
  return {
    AndroidImportance: {},
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: async () => permission,
    requestPermissionsAsync: async () => Object.assign(permission, { granted: true }),
    scheduleNotificationAsync: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  };
});

let resort;
beforeAll(async () => (resort = await startResort()));
afterAll(() => resort.stop());

test('a reply raises the phone’s notification, whose tap opens the thread to answer in', async () => {
  const [anna, spa] = [await resort.as('anna'), await resort.as('spa')];
  const post = (client, fields) => client.post('/messages', { clientId: randomUUID(), ...fields });
  const { threadId } = (await post(anna, { department: 'spa', body: 'Hello' })).data;
  const history = async () => (await spa.get(`/threads/${threadId}/messages`)).data.messages;

  const { guest } = (await anna.get('/me')).data;
  await require('../src/stores/session').startSession({ token: anna.token, guest });
  openApp();
  await screen.findByText('Do Not Disturb');
  await waitFor(() =>
    expect(require('../src/stores/connection').useConnection.getState().live).toBe(true),
  );

  await post(spa, { threadId, body: 'Your therapist is ready' });
  await waitFor(() => expect(system.scheduleNotificationAsync).toHaveBeenCalledTimes(1));
  const [[request]] = system.scheduleNotificationAsync.mock.calls;
  expect(request.content).toMatchObject({ title: 'Spa', body: 'Your therapist is ready' });

  const [onTap] = system.addNotificationResponseReceivedListener.mock.lastCall;
  act(() => onTap({ notification: { request } }));
  await screen.findByText('Your therapist is ready');
  await waitFor(async () => expect((await history())[0].readAt).not.toBeNull());

  await act(async () => fireEvent.changeText(screen.getByLabelText('Message'), 'On my way'));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
  await waitFor(async () => expect((await history())[0].body).toBe('On my way'));
});

import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { openApp, startResort } from './support/phone';

let resort;
beforeAll(async () => {
  resort = await startResort();
});
afterAll(() => resort.stop());

const transitions = () => [
  ...new Set(screen.UNSAFE_getAllByType('RNSScreen').map(({ props }) => props.stackAnimation)),
];

test('screens slide only while the phone allows motion', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  const app = openApp('/');
  const { token } = await resort.as('anna');
  const guest = { id: 'anna', name: 'Anna Müller' };
  await act(() => require('../src/stores/session').startSession({ token, guest }));
  await screen.findByText(/Villa 12/);
  await act(() => app.router.push('/charges'));
  await waitFor(() => expect(transitions().filter(Boolean)).toEqual(['none']));

  const watchers = AccessibilityInfo.addEventListener.mock.calls;
  await act(() =>
    watchers.forEach(([type, hear]) => type === 'reduceMotionChanged' && hear(false)),
  );
  await waitFor(() => expect(transitions()).toContain('default'));
});

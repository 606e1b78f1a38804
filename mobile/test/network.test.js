import { NativeModules } from 'react-native';
import { serverUrl } from '../src/config/server';
import { recheckNetwork, watchNetwork } from '../src/services/network';

// The real NetInfo, over a phone that gives its own verdict on the internet, as Android does.
jest.unmock('@react-native-community/netinfo');
jest.useFakeTimers();

let reports;
let stop;
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const phoneHas = (network) => NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(network);
const serverAnswers = () => fetch.mockImplementation(async () => ({ ok: true }));

async function watchOn(network) {
  phoneHas({ type: 'wifi', isConnected: true, ...network });
  stop = watchNetwork((online) => online !== reports.at(-1) && reports.push(online));
  await pass(0);
}

beforeEach(() => {
  reports = [];
  global.fetch = jest.fn(
    (url, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
});
afterEach(() => stop());

test('Wi-Fi with the server but no internet is online, and stays so when checked again', async () => {
  serverAnswers();
  await watchOn({ isInternetReachable: false });
  await recheckNetwork();
  await pass(120_000);

  expect(reports).toEqual([true]);
  expect(new Set(fetch.mock.calls.map(([url]) => url))).toEqual(new Set([`${serverUrl}/health`]));
});

test('the internet without the server is never taken for online, until the server answers', async () => {
  await watchOn({ isInternetReachable: true });
  await pass(15_000);
  expect(reports).toEqual([false]);

  serverAnswers();
  await pass(3_000);
  expect(reports).toEqual([false, true]);
});

test('a phone that loses its network is offline at once, and asks nothing meanwhile', async () => {
  serverAnswers();
  await watchOn({});
  fetch.mockClear();
  phoneHas({ type: 'none', isConnected: false });
  await recheckNetwork();
  expect(reports).toEqual([true, false]);

  await pass(120_000);
  expect(fetch).not.toHaveBeenCalled();
});

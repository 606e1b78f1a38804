import { createRealtime, SOCKET_TIMINGS } from '../src/services/realtime';

const { helloWithinMs, pingAfterQuietMs, pongWithinMs, retry } = SOCKET_TIMINGS;

function start() {
  const sockets = [];
  const heard = {
    onEvent: jest.fn(),
    onHello: jest.fn(),
    onResync: jest.fn(),
    onLiveChange: jest.fn(),
    onRefused: jest.fn(),
    onSessionEnd: jest.fn(),
  };
  function openSocket(since) {
    sockets.push({ since, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  }
  const realtime = createRealtime({ openSocket, ...heard });
  realtime.wake();

  const receive = (frame) => sockets.at(-1).onmessage({ data: JSON.stringify(frame) });
  return {
    ...heard,
    realtime,
    sockets,
    receive,
    hello: (lastId) => receive({ type: 'hello', data: { lastId } }),
    close: (code = 1006) => sockets.at(-1).onclose({ code }),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks().clearAllTimers());

test('a reconnection resumes from the last event, without refetching or repeating', () => {
  const { sockets, hello, receive, close, onEvent, onResync } = start();
  hello(10);
  receive({ id: 11, type: 'order.status', data: 'a' });
  receive({ type: 'typing', data: 'b' });
  close();
  jest.advanceTimersByTime(retry.firstMs);
  hello(14);
  receive({ id: 11, type: 'order.status', data: 'a' });
  receive({ id: 13, type: 'order.status', data: 'c' });

  expect(sockets.map(({ since }) => since)).toEqual([null, 11]);
  expect(onEvent.mock.calls.map(([, data]) => data)).toEqual(['a', 'b', 'c']);
  expect(onResync).toHaveBeenCalledTimes(1);
});

test('a quiet phone resumes from the place that its last pong named', () => {
  const { sockets, hello, receive, close } = start();
  hello(10);
  receive({ type: 'pong', data: { lastId: 900 } });
  receive({ type: 'pong' });
  close();
  jest.advanceTimersByTime(retry.firstMs);

  expect(sockets.map(({ since }) => since)).toEqual([null, 900]);
});

test.each([
  ['the missed events are no longer kept', 900, [{ type: 'resync' }]],
  ['the server was restored from a backup', 4, []],
])('everything is refetched when %s', (_, lastId, frames) => {
  const { hello, receive, close, onResync, onEvent } = start();
  hello(10);
  close();
  jest.advanceTimersByTime(retry.firstMs);
  hello(lastId);
  frames.forEach(receive);
  receive({ id: lastId + 1, type: 'menu.update', data: {} });

  expect(onResync).toHaveBeenCalledTimes(2);
  expect(onEvent).toHaveBeenCalledTimes(1);
});

test('a quiet connection is pinged, and replaced only if it does not answer', () => {
  const { sockets, hello, receive, onLiveChange } = start();
  hello(0);
  jest.advanceTimersByTime(pingAfterQuietMs);
  expect(sockets[0].send).toHaveBeenCalledWith('{"type":"ping"}');
  receive({ type: 'pong' });
  jest.advanceTimersByTime(pingAfterQuietMs);
  expect(onLiveChange.mock.calls).toEqual([[true]]);

  jest.advanceTimersByTime(pongWithinMs + retry.firstMs);
  expect(onLiveChange).toHaveBeenLastCalledWith(false);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('a connection that never says hello is given up', () => {
  const { sockets } = start();
  jest.advanceTimersByTime(helloWithinMs + retry.firstMs);
  expect(sockets).toHaveLength(2);
});

test('failures wait longer each time, up to a limit, and waking cuts the wait short', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const { realtime, sockets, close, onRefused } = start();
  const waits = Array.from({ length: 6 }, () => {
    const closedAt = Date.now();
    close();
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAt;
  });
  expect(waits).toEqual([1000, 2000, 4000, 8000, 15_000, 15_000]);
  expect(onRefused).toHaveBeenCalledTimes(6);

  close();
  realtime.wake();
  expect(sockets).toHaveLength(8);
});

test.each([
  [4401, 'signed_out'],
  [4403, 'stay_ended'],
])('close code %i reports %s and stops', (code, reason) => {
  const { realtime, hello, close, onSessionEnd } = start();
  hello(0);
  close(code);
  expect(onSessionEnd).toHaveBeenCalledWith(reason);
  expect(jest.getTimerCount()).toBe(0);
  expect(realtime.send('typing', {})).toBe(false);
});

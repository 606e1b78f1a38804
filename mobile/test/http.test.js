import { once } from 'node:events';
import { createServer } from 'node:http';
import { createHttp } from '../src/services/http';

test('a Wi-Fi sign-in page counts as no answer, to a read as to a write', async () => {
  const portal = createServer((_, res) =>
    res.setHeader('Content-Type', 'text/html').end('<h1>Accept the terms</h1>'),
  );
  await once(portal.listen(0, '127.0.0.1'), 'listening');
  const baseURL = `http://127.0.0.1:${portal.address().port}`;
  const http = createHttp({ baseURL, getToken: () => null });

  const outcomes = await Promise.allSettled([http.get('/orders'), http.post('/orders', {})]);
  portal.close().closeAllConnections();
  expect(outcomes.map(({ reason }) => reason?.error)).toEqual(['offline', 'offline']);
});

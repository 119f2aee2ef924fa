import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { AxiosError } from 'axios';

import { createDataApi } from './dataApi';

let server: Server | undefined;
afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

async function connectTo(listener: RequestListener) {
  const startedServer = createServer(listener);
  server = startedServer;
  await new Promise<void>((resolve) => startedServer.listen(0, '127.0.0.1', resolve));
  return createDataApi(`http://127.0.0.1:${(startedServer.address() as AddressInfo).port}`);
}

test('an empty list is a success', async () => {
  const api = await connectTo((_request, response) => response.end('[]'));

  expect(await api.getAlerts('deva')).toEqual({ isOk: true, data: [] });
});

test('status 429 carries Retry-After', async () => {
  const api = await connectTo((_request, response) =>
    response.writeHead(429, { 'Retry-After': '30' }).end('{}'),
  );

  expect(await api.getAurora()).toEqual({ isOk: false, failure: 'rateLimited', retryAfterMs: 30_000 });
});

test('status 503 is unavailable', async () => {
  const api = await connectTo((_request, response) => response.writeHead(503).end('{}'));

  expect(await api.getAurora()).toMatchObject({ failure: 'unavailable' });
});

test('a page from a captive portal is a failure', async () => {
  const api = await connectTo((_request, response) => response.end('<html>Sign in</html>'));

  expect(await api.getAurora()).toMatchObject({ failure: 'unreachable' });
});

test('a request times out after 10 s', async () => {
  const adapter = jest.fn().mockRejectedValue(new AxiosError('timeout', AxiosError.ETIMEDOUT));

  const result = await createDataApi('http://127.0.0.1', adapter).getAurora();

  expect(adapter).toHaveBeenCalledWith(expect.objectContaining({ timeout: 10_000 }));
  expect(result).toMatchObject({ failure: 'timeout' });
});

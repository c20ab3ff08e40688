import { once } from 'node:events';
import { createServer } from 'node:http';
import { sendHttp } from '../../src/utils/httpClient';
import { attempt, isTransient } from '../../src/utils/Problem';

const JSON_TYPE = 'application/json';
const PAGE = '<html><h1>Sign in to the Wi-Fi</h1></html>';

const answeredWith = async (status, type, body, request) => {
  const server = createServer((_, response) =>
    response.writeHead(status, { 'content-type': type, connection: 'close' }).end(body),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const target = { server: `http://127.0.0.1:${server.address().port}` };
  return attempt(sendHttp({ url: '/', ...request }, target)).finally(() => server.close());
};

test.each([
  ['a portal’s page', 200, 'text/html', PAGE],
  ['a portal’s 401', 401, 'text/html', PAGE],
  ['a proxy’s 404', 404, 'text/html', PAGE],
  ['a proxy’s 502', 502, 'text/html', PAGE],
  ['somebody else’s JSON error', 403, JSON_TYPE, '{"error":"blocked"}'],
  ['JSON that was cut short', 200, JSON_TYPE, '{"id":"1'],
  ['an empty answer', 204, JSON_TYPE, ''],
  ['the server’s own 503', 503, JSON_TYPE, '{"code":"database_unavailable"}'],
])('%s is neither success nor refusal', async (_, status, type, body) => {
  expect(isTransient((await answeredWith(status, type, body)).error)).toBe(true);
});

test('a portal’s page is not taken for a file', async () => {
  const { error } = await answeredWith(200, 'text/html', PAGE, { wantsFile: true });
  expect(error.code).toBe('unreachable');
});

test('a file comes as bytes, and its refusal as a problem', async () => {
  const file = await answeredWith(200, 'application/pdf', '%PDF', { wantsFile: true });
  expect([...file.data]).toEqual([...Buffer.from('%PDF')]);
  const { error } = await answeredWith(404, JSON_TYPE, '{"code":"not_found"}', { wantsFile: true });
  expect([error.code, isTransient(error)]).toEqual(['not_found', false]);
});

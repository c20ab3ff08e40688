import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { runCommand, startCommand, temporaryFolder } from '../support/command.js';
import { acceptInvite, foundFirm, PASSWORD, tokenOf } from '../support/firm.js';
import { folderStore, serve, serveFirm, SQLITE } from '../support/stores.js';

test('the founding link is printed only until a company exists, and files are private', async (t) => {
  const data = join(temporaryFolder(t), 'new');
  const { server } = await serveFirm(t, folderStore(data));
  for (const path of [data, ...readdirSync(data).map((name) => join(data, name))]) {
    assert.equal(statSync(path).mode & 0o077, 0, path);
  }
  assert.equal((await server.stop()).code, 0);
  assert.equal((await serve(t, folderStore(data))).link, undefined);
});

test('invite resets a password, founds a company or adds a manager, beside a server', async (t) => {
  const store = await SQLITE.make(t);
  const { server, firm } = await serveFirm(t, store);
  const invite = (...args) => runCommand(['invite', ...args, ...store.flags]);
  const accept = async (...args) => acceptInvite(server.url, (await invite(...args)).stdout);

  assert.equal((await accept(` ${firm.manager.email.toUpperCase()}`)).id, firm.manager.id);
  const { company_id: companyId } = firm.manager;
  assert.notEqual((await accept('other@example.com')).company_id, companyId);
  const second = await accept('second@example.com', '--company', companyId);
  assert.deepEqual([second.company_id, second.role], [companyId, 'manager']);

  assert.match((await invite('nobody')).stderr, /not an e-mail address/);
  const unknown = await invite('third@example.com', '--company', 'nope');
  assert.match(unknown.stderr, new RegExp(`${companyId} +Sample Heating`));
});

test('import works beside a server, and exits with 1 on a bad row', async (t) => {
  const store = await SQLITE.make(t);
  const { firm } = await serveFirm(t, store);
  const file = join(temporaryFolder(t), 'prices.csv');
  writeFileSync(file, 'Name;Price\nBoiler swap;1.500\n');
  const run = (...flags) => runCommand(['import', 'services', file, ...store.flags, ...flags]);

  const refused = await run();
  assert.equal(refused.code, 1);
  assert.match(refused.stderr, /Row 2, Price: 1\.500 could mean two things/);
  assert.match((await run('--decimal-mark', 'comma')).stdout, /Added services: 1/);
  assert.equal((await firm.manager.get('/services')).items[0].price, '1500.00');
});

test('settings come from the environment, and links never from the Host header', async (t) => {
  const env = {
    BOILER_SERVICE_DATA: temporaryFolder(t),
    BOILER_SERVICE_PUBLIC_URL: 'https://service.example.com/',
    BOILER_SERVICE_BEHIND_PROXY: '1',
  };
  const server = await startCommand(t, ['serve'], { env });
  const { manager, technician } = await foundFirm(server.url, { link: server.link });
  const { body, headers } = await manager.call(
    'POST',
    `/users/${technician.id}/invite`,
    undefined,
    {
      host: 'other.example.com',
      'x-forwarded-host': 'other.example.com',
    },
  );
  assert.match(body.invite_url, /^https:\/\/service\.example\.com\/app\/invite\?/);
  assert.match(headers['strict-transport-security'], /max-age/);
});

test('the fullest log holds no token, link or password', async (t) => {
  const env = { BOILER_SERVICE_LOG_LEVEL: 'info' };
  const { server, firm } = await serveFirm(t, await SQLITE.make(t), { env });
  const { invite_url: link } = await firm.manager.post(`/users/${firm.technician.id}/invite`);
  await fetch(link);
  await fetch(link.replace('/app/', '/nowhere/'));
  await fetch(link.replace('/app/', '/%zz/'));
  await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"password":${PASSWORD}`,
  });
  const { stderr } = await server.stop();
  assert.match(stderr, /"route":"\/auth\/login"/);
  for (const secret of [tokenOf(link), tokenOf(server.link), firm.manager.token, PASSWORD]) {
    assert.ok(!stderr.includes(secret));
  }
});

test('SIGTERM lets a request that is under way finish', async (t) => {
  const { server, firm } = await serveFirm(t, await SQLITE.make(t));
  const slow = request(`${server.url}/services`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${firm.manager.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');
  const ended = server.stop();
  const isHealthy = () =>
    fetch(`${server.url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (await isHealthy()) await pause(10);

  slow.end(JSON.stringify({ name: 'Flue check', price: '30' }));
  const [response] = await once(slow, 'response');
  assert.equal(response.resume().statusCode, 201);
  assert.equal((await ended).code, 0);
});

test('only large replies are compressed, and every reply has the security headers', async (t) => {
  const { server, firm } = await serveFirm(t, await SQLITE.make(t));
  const rows = Array.from({ length: 1000 }, (_, index) => `Service ${index},5`);
  await firm.manager.post('/imports/services', Buffer.from(`name,price\n${rows.join('\n')}`));
  const get = (path, token) =>
    fetch(server.url + path, { headers: { authorization: `Bearer ${token}` } });

  const large = await get('/sync', firm.manager.token);
  assert.equal(large.headers.get('content-encoding'), 'gzip');
  assert.equal((await large.json()).services.length, 1000);
  assert.equal((await firm.manager.get('/sync')).services.length, 1000);

  const { status, headers } = await get('/sync', 'unknown');
  assert.deepEqual(
    [status, headers.get('content-encoding'), headers.get('x-content-type-options')],
    [401, null, 'nosniff'],
  );
});

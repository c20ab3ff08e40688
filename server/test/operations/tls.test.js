import assert from 'node:assert/strict';
import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { copyFileSync, readFileSync, statSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { resolveAddress } from '../../src/hosting/address.js';
import { loadCertificate } from '../../src/hosting/tls.js';
import { runCommand, startCommand, temporaryFolder } from '../support/command.js';

const onLoopback = ({ url }) => `127.0.0.1:${new URL(url).port}`;

/** The health check's status, trusting only the certificate in this file. */
const healthTrusting = async (server, file) => {
  const options = { ca: readFileSync(file), agent: false };
  const [response] = await once(get(`https://${onLoopback(server)}/health`, options), 'response');
  return response.resume().statusCode;
};

const ownCertificate = async (t, names = ['127.0.0.1']) => {
  const data = temporaryFolder(t);
  t.mock.method(console, 'error', () => {});
  await loadCertificate({ data }, { names });
  return join(data, 'self-signed.pem');
};

test('only loopback gets plain HTTP', async () => {
  const usesTls = async (host) => (await resolveAddress({ host, behindProxy: true })).usesTls;
  for (const host of ['127.0.0.1', '127.8.8.8', '::1', 'localhost']) {
    assert.equal(await usesTls(host), false, host);
  }
  for (const host of ['0.0.0.0', '::', '0', '192.0.2.1', '::ffff:192.0.2.1']) {
    assert.equal(await usesTls(host), true, host);
  }
  await assert.rejects(
    resolveAddress({ host: '127.0.0.1', publicUrl: 'http://service.example.com' }),
    /must start with https/,
  );
});

test('on a network it makes a certificate, keeps it, and refuses plain HTTP', async (t) => {
  const data = temporaryFolder(t);
  const file = join(data, 'self-signed.pem');
  const start = () =>
    startCommand(t, ['serve', '--data', data, '--host', '0.0.0.0', '--behind-proxy']);

  const server = await start();
  assert.match(server.link, /^https:\/\/(?!0\.0\.0\.0)/);
  assert.equal(await healthTrusting(server, file), 200);
  await assert.rejects(fetch(`http://${onLoopback(server)}/health`));
  assert.equal(statSync(file).mode & 0o077, 0);

  const first = readFileSync(file);
  await server.stop();
  await start();
  assert.deepEqual(readFileSync(file), first);
});

test('its own certificate is made anew for a new name', async (t) => {
  const data = join(await ownCertificate(t), '..');
  const { cert } = await loadCertificate({ data }, { names: ['service.example.com'] });
  assert.ok(new X509Certificate(cert).checkHost('service.example.com'));
});

test('it serves the operator’s certificate, and a renewed one after SIGHUP', async (t) => {
  const [file, renewed] = [await ownCertificate(t), await ownCertificate(t)];
  const flags = ['--data', temporaryFolder(t), '--tls-cert', file, '--tls-key', file];
  const server = await startCommand(t, ['serve', ...flags]);
  assert.equal(await healthTrusting(server, file), 200);
  await assert.rejects(healthTrusting(server, renewed));

  copyFileSync(renewed, file);
  server.child.kill('SIGHUP');
  for (let tries = 0; tries < 200; tries += 1) {
    if (await healthTrusting(server, renewed).catch(() => pause(50))) return;
  }
  assert.fail('The old certificate is still served');
});

test('a certificate without its key stops the start', async (t) => {
  const [file, other] = [await ownCertificate(t), await ownCertificate(t)];
  const start = (...flags) => runCommand(['serve', '--data', temporaryFolder(t), ...flags]);
  assert.match((await start('--tls-cert', file)).stderr, /Give both/);
  assert.match((await start('--tls-cert', file, '--tls-key', other)).stderr, /and its key/);
});

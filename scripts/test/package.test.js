import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { startCommand, temporaryFolder } from '../../server/test/support/command.js';
import { completedOrder } from '../../server/test/support/coreJob.js';
import { foundFirm } from '../../server/test/support/firm.js';
import { ROOT } from '../support/run.js';

const npm = (cwd, ...args) => promisify(execFile)('npm', args, { cwd, maxBuffer: Infinity });

const webFiles = (root) => readdirSync(join(root, 'server/web'), { recursive: true }).sort();

test('the packed server installs elsewhere and does the core job', async (t) => {
  const folder = temporaryFolder(t);
  await npm(ROOT, 'pack', '--pack-destination', folder);
  await npm(folder, 'install', '--prefix', folder, '--no-audit', `./${readdirSync(folder)[0]}`);
  const modules = join(folder, 'node_modules');
  for (const name of ['react', 'react-native', 'expo', 'eslint', 'boiler-service/app']) {
    assert.ok(!existsSync(join(modules, name)), name);
  }
  assert.deepEqual(webFiles(join(modules, 'boiler-service')), webFiles(ROOT));

  const command = [join(modules, '.bin/boiler-service')];
  const server = await startCommand(t, ['serve'], { command, cwd: folder });
  const firm = await foundFirm(server.url, { link: server.link });
  const { total, pdf } = await completedOrder(firm);
  assert.deepEqual([total, pdf.subarray(0, 5).toString()], ['132.00', '%PDF-']);
  const file = Buffer.from('name,price\nFlue check,30\n');
  assert.equal((await firm.manager.post('/imports/services', file)).created, 1);

  const [, script] = /<script src="([^"]+)"/.exec(await (await fetch(server.link)).text());
  assert.equal((await fetch(server.url + script)).status, 200);
});

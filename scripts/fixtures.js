import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { RELEASE } from '../server/src/release.js';
import { runCommand, startCommand, temporaryFolder } from '../server/test/support/command.js';
import { completedOrder, signedOrder } from '../server/test/support/coreJob.js';
import { foundFirm } from '../server/test/support/firm.js';
import { viewOfFirm } from '../server/test/support/storedFirm.js';
import { ROOT } from './support/run.js';

// Writes a small firm as this release stores it. Once the release is out, its folder never changes.

const folder = join(ROOT, 'server/test/fixtures', RELEASE.version);
const cleanUps = [];
const scope = { after: (cleanUp) => cleanUps.push(cleanUp) };

const data = temporaryFolder(scope);
const server = await startCommand(scope, ['serve', '--data', data]);
const firm = await foundFirm(server.url, { link: server.link });
const { manager, technician } = firm;

const { item } = await completedOrder(firm);
const open = await signedOrder(firm, item, '1.5');
await manager.patch(`/stock/${item.id}`, { price: '16.50' });
const colleague = await firm.addPerson({ name: 'Łucja Čović', hourly_rate: '21.50' });
await manager.patch(open.path, { assignee_id: colleague.id });
const entry = { date: '2026-03-02', start: '08:00', end: '16:30', break_min: 30 };
await colleague.post('/time-entries', { ...entry, id: crypto.randomUUID() });
await manager.post('/reports/payroll', { month: '2026-03' });
await manager.post('/users', { email: 'invited@example.com', name: 'Invited', role: 'external' });
await manager.call('POST', '/auth/login', { email: technician.email, password: 'mistyped' });

const expected = { email: manager.email, open, view: await viewOfFirm(manager) };
await server.stop();

rmSync(folder, { recursive: true, force: true });
mkdirSync(folder, { recursive: true });
const backup = await runCommand(['backup', join(folder, 'firm.backup'), '--data', data]);
if (backup.code !== 0) throw new Error(backup.stderr);
const database = readFileSync(join(data, 'boiler-service.sqlite'));
writeFileSync(join(folder, 'boiler-service.sqlite.gz'), gzipSync(database));
writeFileSync(join(folder, 'expected.json'), `${JSON.stringify(expected, null, 1)}\n`);
for (const cleanUp of cleanUps) await cleanUp();
console.log(`Wrote ${folder}`);

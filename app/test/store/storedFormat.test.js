import { readFileSync } from 'node:fs';
import { dismissEntry } from '../../src/store/outbox/attention';
import { newJob, outboxOf } from '../support/job';
import { Phone, SIGNATURE } from '../support/phone';
import { withStandIn } from '../support/standIn';

const standIn = withStandIn();

// The signature in the fixture covers these records, so they always have the same ids.
const sampleId = (number) => `00000000-0000-4000-8000-00000000000${number}`;

const firmOfTheFixture = async () => {
  const firm = await standIn.newFirm();
  const customer = await firm.addCustomer({ id: sampleId(1) });
  const device = await firm.addDevice({ id: sampleId(2), customer_id: customer.id });
  await firm.addItem({ id: sampleId(3), sku: 'SAMPLE-1' });
  await firm.addService({ id: sampleId(4) });
  await firm.addOrder({ id: sampleId(5), device, assignee_id: firm.technician.id });
  return firm;
};

/** An outbox as release 0.1 wrote it. Every later release must send it, so it is never edited. */
const phoneWithStoredOutbox = ({ url, id }) => {
  const text = readFileSync(`${__dirname}/../fixtures/outbox-format-1.json`, 'utf8');
  const { rows, files } = JSON.parse(text.replaceAll('<server>', url).replaceAll('<user>', id));
  const phone = new Phone();
  for (const [key, value] of Object.entries(rows)) phone.disk.rows.set(key, JSON.stringify(value));
  for (const file of files) phone.disk.files.set(file, Buffer.from(SIGNATURE, 'base64'));
  return phone.start();
};

test('an outbox in format 1 is opened and sent, signature included', async () => {
  const { manager, technician } = await firmOfTheFixture();
  const phone = await phoneWithStoredOutbox(technician);
  await phone.signIn(technician);
  expect(outboxOf(phone)).toEqual(['time_entry refused time_overlap']);
  expect(await manager.get(`/orders/${sampleId(5)}`)).toMatchObject({
    status: 'completed',
    work_note: 'Gasket replaced',
    signer_name: 'Sample Signer',
    total: '132.00',
  });
  expect((await technician.get('/time-entries')).items).toMatchObject([{ minutes: 210 }]);
});

test('an entry that cannot be read is shown, and kept until it is dismissed', async () => {
  const { phone, technician } = await newJob(standIn);
  const prefix = `outbox|${technician.url}|${technician.id}|`;
  phone.disk.rows.set(`${prefix}newer`, JSON.stringify({ format: 2 }));
  phone.disk.rows.set(`${prefix}torn`, '{"format":1,"ent');
  await phone.start();
  await phone.sync();
  expect(outboxOf(phone)).toEqual(Array(2).fill('unreadable refused unreadable_entry'));
  await phone.do(dismissEntry('torn'));
  await phone.idle();
  expect([...phone.disk.rows.keys()].filter((key) => key.startsWith(prefix))).toEqual([
    `${prefix}newer`,
  ]);
});

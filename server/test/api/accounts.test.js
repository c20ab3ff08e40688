import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foundingInvite, inviteByEmail, inviteUrl } from '../../src/accounts/invites.js';
import { assertFields, fieldRefusal, newFirm, refusal, server, setClock } from '../support/api.js';
import { clientFor } from '../support/client.js';
import { acceptInvite, COMPANY, PASSWORD, sampleEmail, tokenOf } from '../support/firm.js';

const anyone = clientFor(server.url);
const signIn = (email, password = PASSWORD) => anyone.post('/auth/login', { email, password });
const accept = (invite, fields) => acceptInvite(server.url, inviteUrl(server.url, invite), fields);
const newPerson = (fields) => ({
  email: sampleEmail(),
  name: 'Sample',
  role: 'internal',
  ...fields,
});

test('the founding link asks for an e-mail, and dies once a company exists', async () => {
  const links = [await foundingInvite(server.db), await foundingInvite(server.db)];
  await fieldRefusal(accept(links[0]), 'email', 'required');

  const results = await Promise.allSettled(
    links.map((link) => accept(link, { email: sampleEmail() })),
  );

  const [founder, ...others] = results.flatMap(({ value }) => value ?? []);
  assert.equal(others.length, 0);
  assert.equal(founder.role, 'manager');
  assert.equal((await founder.get('/company')).set_up, false);
  assert.equal(await foundingInvite(server.db), null);
  assertFields(await founder.put('/company', COMPANY), { set_up: true, km_rate: '0.50' });
});

test('an e-mail is one account, whatever its case and spaces', async () => {
  const { manager } = await newFirm();
  const { invite_url } = await manager.post('/users', newPerson({ email: 'Mara@example.com' }));
  assert.equal(new URL(invite_url).searchParams.get('email'), 'mara@example.com');
  await refusal(
    manager.post('/users', newPerson({ email: 'mara@example.com' })),
    409,
    'email_in_use',
  );
  await acceptInvite(server.url, invite_url);
  assert.equal((await signIn(' MARA@example.com ')).user.email, 'mara@example.com');
});

test('a wrong password and an unknown e-mail get the same answer', async () => {
  const { technician } = await newFirm();
  const wrong = await refusal(signIn(technician.email, 'not-the-password'), 401, 'wrong_login');
  assert.equal(wrong.message, 'Wrong e-mail or password');
  assert.deepEqual(await refusal(signIn(sampleEmail()), 401, 'wrong_login'), wrong);
});

test('a link works once, and for seven days', async (t) => {
  const moveClock = setClock(t, '2027-03-01T12:00Z');
  const { manager } = await newFirm();
  const invite = async () => (await manager.post('/users', newPerson())).invite_url;
  const [used, late] = [await invite(), await invite()];

  moveClock('2027-03-08T11:59Z');
  assertFields(await anyone.post('/auth/invite', { token: tokenOf(used) }), {
    company_name: COMPANY.name,
  });
  await acceptInvite(server.url, used);
  await refusal(acceptInvite(server.url, used), 400, 'invalid_invite');
  moveClock('2027-03-08T12:01Z');
  await refusal(acceptInvite(server.url, late), 400, 'invalid_invite');
});

test('a new link replaces the last, and using it ends the other sign-ins', async () => {
  const { manager, technician } = await newFirm();
  const reset = async () => (await manager.post(`/users/${technician.id}/invite`)).invite_url;
  const [replaced, link] = [await reset(), await reset()];
  await refusal(acceptInvite(server.url, replaced), 400, 'invalid_invite');
  assert.equal((await technician.get('/me')).id, technician.id);

  await acceptInvite(server.url, link, { password: 'another-password' });

  await refusal(technician.get('/me'), 401, 'not_signed_in');
  await refusal(signIn(technician.email), 401, 'wrong_login');
  assert.equal((await signIn(technician.email, 'another-password')).user.id, technician.id);
});

test('changing a password needs the current one, and keeps only this sign-in', async () => {
  const { technician } = await newFirm();
  const otherDevice = clientFor(server.url, (await signIn(technician.email)).token);
  const change = (current_password) =>
    technician.post('/auth/password', { current_password, password: 'another-password' });
  await fieldRefusal(change('not-the-password'), 'current_password', 'wrong_password');
  await change(PASSWORD);
  await refusal(otherDevice.get('/me'), 401, 'not_signed_in');
  await technician.post('/auth/logout');
  await refusal(technician.get('/me'), 401, 'not_signed_in');
});

test('a sign-in ends after 90 days unused', async (t) => {
  const moveClock = setClock(t, '2027-01-01T12:00Z');
  const { manager, technician } = await newFirm();
  moveClock('2027-03-31T12:00Z');
  await technician.get('/me');
  moveClock('2027-04-02T12:00Z');
  await refusal(manager.get('/me'), 401, 'not_signed_in');
  assert.equal((await technician.get('/me')).id, technician.id);
});

test('ten failures in a row lock signing in for a while, but not work', async (t) => {
  const moveClock = setClock(t, '2027-01-01T12:00Z');
  const { technician } = await newFirm();
  const fail = async (times) => {
    for (let count = 0; count < times; count += 1) {
      await refusal(signIn(technician.email, 'wrong'), 401, 'wrong_login');
    }
  };
  await fail(9);
  await signIn(technician.email);
  await fail(10);
  await refusal(signIn(technician.email), 429, 'too_many_attempts');
  await technician.get('/orders');
  moveClock('2027-01-01T12:16Z');
  assert.ok((await signIn(technician.email)).token);
});

test('deactivating lists open orders and shuts the person out until reactivated', async () => {
  const { manager, technician, startedOrder, addOrder } = await newFirm();
  const order = await startedOrder();
  const { open_orders } = await manager.patch(`/users/${technician.id}`, { active: false });
  assert.deepEqual(
    open_orders.map(({ id }) => id),
    [order.id],
  );
  await refusal(technician.get('/orders'), 403, 'deactivated');
  await refusal(signIn(technician.email), 403, 'deactivated');
  await refusal(addOrder({ assignee_id: technician.id }), 409, 'record_inactive');

  await manager.patch(`/users/${technician.id}`, { active: true });
  await refusal(technician.get('/orders'), 401, 'not_signed_in');
  assert.ok((await signIn(technician.email)).token);
});

test('a deactivated person’s open orders wait for the manager, each counted once', async () => {
  const { manager, technician, startedOrder } = await newFirm();
  const [held, started, cancelled] = [
    await startedOrder(),
    await startedOrder(),
    await startedOrder(),
  ];
  await technician.post(`/orders/${held.id}/hold`, { reason: 'nobody_home' });
  await manager.post(`/orders/${cancelled.id}/cancel`, { reason: 'Booked twice' });
  await manager.patch(`/users/${technician.id}`, { active: false });

  const { items } = await manager.get('/orders?view=attention');
  assert.deepEqual(
    items.map(({ id, assignee }) => [id, assignee.active]),
    [
      [started.id, false],
      [held.id, false],
    ],
  );
  assert.equal((await manager.get('/dashboard')).attention, 2);
  await manager.patch(`/orders/${started.id}`, { assignee_id: manager.id });
  assert.equal((await manager.get('/dashboard')).attention, 1);
});

test('a company keeps one manager who can sign in, even when two step down at once', async () => {
  const { manager, addPerson } = await newFirm();
  await manager.post('/users', newPerson({ role: 'manager' }));
  await refusal(manager.patch(`/users/${manager.id}`, { active: false }), 409, 'last_manager');
  await refusal(manager.patch(`/users/${manager.id}`, { role: 'internal' }), 409, 'last_manager');

  const second = await addPerson({ role: 'manager' });
  const replies = await Promise.all(
    [manager, second].map((one) => one.call('PATCH', `/users/${one.id}`, { role: 'internal' })),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
});

test('the operator’s invite founds a company, joins one, or resets a password', async () => {
  const founder = await accept(await inviteByEmail(server.db, { email: sampleEmail() }));
  const companyId = founder.company_id;
  const joined = await accept(await inviteByEmail(server.db, { email: sampleEmail(), companyId }));
  assertFields(joined, { role: 'manager', company_id: companyId });
  assert.equal(
    (await accept(await inviteByEmail(server.db, { email: founder.email }))).id,
    founder.id,
  );
});

test('the database holds no password and no token', async () => {
  const { manager } = await newFirm();
  const { invite_url } = await manager.post('/users', newPerson());
  const tables = ['users', 'sessions', 'invites'].map((table) =>
    server.db.selectFrom(table).selectAll().execute(),
  );
  const stored = JSON.stringify(await Promise.all(tables));
  for (const secret of [PASSWORD, manager.token, tokenOf(invite_url)])
    assert.ok(!stored.includes(secret));
});

test('correcting an e-mail address ends the link that went to the wrong one', async () => {
  const { manager } = await newFirm();
  const { id, invite_url } = await manager.post('/users', newPerson());
  await manager.patch(`/users/${id}`, { name: 'Renamed' });
  await anyone.post('/auth/invite', { token: tokenOf(invite_url) });

  await manager.patch(`/users/${id}`, { email: sampleEmail() });

  await refusal(acceptInvite(server.url, invite_url), 400, 'invalid_invite');
});

test('a manager’s open screens learn that an invite was accepted', async () => {
  const { manager } = await newFirm();
  const { invite_url } = await manager.post('/users', newPerson());
  const { cursor } = await manager.get('/sync');
  await acceptInvite(server.url, invite_url);
  assert.equal((await manager.get(`/sync?cursor=${cursor}`)).changed, true);
});

test('of two companies that invite one address at once, one hears that it is in use', async () => {
  const firms = [await newFirm(), await newFirm()];
  for (let round = 0; round < 10; round += 1) {
    const person = newPerson();
    const replies = await Promise.all(
      firms.map(({ manager }) => manager.call('POST', '/users', person)),
    );
    assert.deepEqual(replies.map(({ body }) => body.code).sort(), ['email_in_use', undefined]);
  }
});

import { addDays } from '../../../domain/calendar.js';
import { isOpen } from '../../../domain/orderStatus.js';
import { COMPANY } from '../../../server/test/support/firm.js';
import { beginSession } from '../../src/store/session/storedSession';
import { openOrder } from '../../src/store/sync/syncNow';
import { attempt } from '../../src/utils/Problem';
import { Phone } from '../support/phone';
import { diceFor } from './dice';
import { checkInvariants, checkScreen } from './invariants';
import { createLedger, watchOutbox } from './ledger';
import { createNetwork } from './network';
import { officeMove } from './officeMoves';
import { tap } from './phoneMoves';

const STEPS = 40;
const STEP_WEIGHTS = { tap: 26, poll: 3, signal: 3, office: 4, restart: 1, fullDisk: 1, late: 2 };
const KILL_PER_DISK_ACCESS = 0.003;

/** Two technicians, a provider and a manager. Several seeds share them, since passwords are slow. */
export const staffFirm = async (standIn) => {
  const firm = await standIn.newFirm();
  const workers = [
    firm.technician,
    await firm.addPerson(),
    await firm.addPerson({ role: 'external' }),
  ];
  return { firm, workers, device: await firm.addDevice(), service: await firm.addService() };
};

const createWorld = async (staffed, seed, tally) => {
  const { firm, workers, device } = staffed;
  const dice = diceFor(seed);
  const company = await firm.manager.put('/company', COMPANY);
  const items = [
    await firm.addItem({ name: 'Gasket', qty: '20' }),
    await firm.addItem({ name: 'Pump', qty: '1' }),
  ];
  const orderIds = [];
  for (const worker of workers) {
    const fields = { device, assignee_id: worker.id, parts_allowed: true };
    orderIds.push((await firm.addOrder(fields)).id);
  }
  return {
    ...staffed,
    dice,
    company,
    items,
    orderIds,
    day: addDays('2020-01-01', seed % 20_000),
    people: [...workers, firm.manager].map((person) => ({ person, phone: new Phone() })),
    ledger: createLedger(),
    isCalm: true,
    count: (event) => (tally[event] = (tally[event] ?? 0) + 1),
  };
};

/** Brings a phone back after it was killed or signed out. The 401s were only made up. */
const revive = async (world, holder) => {
  const { phone, person } = holder;
  while (!phone.life || phone.life.isOver) {
    await phone.start();
    watchOutbox(world.ledger, holder);
  }
  if (phone.state.session.token) return;
  const user = { id: person.id, role: person.role };
  const session = { server: person.url, token: person.token, user, company: world.company };
  await attempt(phone.do(beginSession(session)));
  if (person.role === 'manager') phone.do(openOrder(world.dice.pick(world.orderIds)));
  await phone.idle();
};

const settleAll = async (world) => {
  world.isCalm = true;
  for (const holder of world.people) {
    holder.phone.isOnline = true;
    await revive(world, holder);
    await holder.phone.sync();
  }
};

const takeStep = async (world, network) => {
  const holder = world.dice.pick(world.people);
  const { phone } = holder;
  const steps = {
    tap: () => tap(world, holder),
    poll: () => phone.sync(),
    signal: () => (phone.isOnline ? phone.goOffline() : phone.goOnline()),
    office: () => officeMove(world),
    restart: () => phone.kill(),
    late: network.releaseDelayed,
    fullDisk: async () => {
      phone.disk.isFull = true;
      await tap(world, holder);
      await phone.sync();
      phone.disk.isFull = false;
    },
  };
  await revive(world, holder);
  await steps[world.dice.weighted(STEP_WEIGHTS)]();
  await phone.idle();
  checkScreen(phone, world.orderIds);
};

/** One disturbed working day, which the seed decides. Adds what happened in it to `tally`. */
export const runSeed = async (staffed, seed, tally, options = {}) => {
  const world = await createWorld(staffed, seed, tally);
  const { dice } = world;
  const network = createNetwork(world, options);
  for (const holder of world.people) {
    const { phone } = holder;
    phone.network = network.forPhone(phone, () =>
      dice.chance(0.5) ? officeMove(world) : tap(world, holder, { isQuick: true }),
    );
    phone.onDiskAccess = () => !world.isCalm && dice.chance(KILL_PER_DISK_ACCESS) && phone.kill();
  }

  await settleAll(world);
  world.isCalm = false;
  for (const { phone } of world.people) phone.isOnline = dice.chance(0.6);
  for (let step = 0; step < STEPS; step += 1) await takeStep(world, network);
  await settleAll(world);
  await network.releaseDelayed();
  await settleAll(world);

  const orders = await checkInvariants(world);
  for (const { type } of world.ledger.confirmed.values()) world.count(type);
  for (const { phone } of world.people)
    phone.outbox.forEach((entry) => world.count(entry.problem?.code ?? 'heldUp'));
  for (const order of orders) {
    world.count(order.status);
    if (isOpen(order))
      await staffed.firm.manager.post(`/orders/${order.id}/cancel`, { reason: 'End of day' });
  }
};

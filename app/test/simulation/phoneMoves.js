import { LINE_KINDS } from '../../../domain/lines.js';
import { isOpen } from '../../../domain/orderStatus.js';
import { selectPriceList, selectStock } from '../../src/store/cache/catalogSelectors';
import { dismissEntry, retryEntry, selectNeedingAttention } from '../../src/store/outbox/attention';
import { finishSigned } from '../../src/store/outbox/queueFinish';
import { addLine, addOne, cancelLine, stepLine } from '../../src/store/outbox/queueLines';
import { addTimeEntry } from '../../src/store/outbox/queueTime';
import { holdOrder, resumeOrder, saveWorkNote, startOrder } from '../../src/store/outbox/queueWork';
import { attempt } from '../../src/utils/Problem';

// A person can make these while the app is busy syncing.
const QUICK_TAPS = {
  addPart: 5,
  addService: 2,
  addTravel: 2,
  step: 3,
  cancel: 1,
  note: 1,
  hold: 1,
};
const ALL_TAPS = { ...QUICK_TAPS, sign: 5, finish: 1, logTime: 2, retry: 2, dismiss: 2 };

const orderTaps = ({ dice, items, service, ledger }, phone, order) => {
  const { id } = order;
  const item = selectStock(phone.state).byId.get(dice.pick(items).id);
  const kind = dice.pick(LINE_KINDS);
  const line = dice.pick(order.lines[kind]);
  return {
    addPart: () => item && phone.do(addOne(id, 'parts', item)),
    addService: () => {
      const shown = selectPriceList(phone.state).byId.get(service.id);
      return shown && phone.do(addLine(id, 'services', shown, '1.5'));
    },
    addTravel: () => phone.do(addLine(id, 'travel', null, `${1 + dice.below(40)}.5`)),
    step: () => line && phone.do(stepLine(id, kind, line.id, dice.pick([1, -1]))),
    cancel: () => line && phone.do(cancelLine(id, kind, line.id)),
    note: () => phone.do(saveWorkNote(id, `Work note ${dice.below(100)}`)),
    hold: () => phone.do(order.hold_reason ? resumeOrder(id) : holdOrder(id, 'Nobody home')),
    start: () => phone.do(startOrder(id)),
    finish: () => order.finish && phone.do(finishSigned(id)),
    sign: () => {
      const signerName = `Signer ${ledger.shownToSigner.size}`;
      ledger.shownToSigner.set(signerName, order);
      return phone.sign(id, signerName);
    },
  };
};

const otherTaps = ({ dice, day, ledger }, phone, person) => {
  const refused = dice.pick(selectNeedingAttention(phone.state));
  const hour = 10 + dice.below(4);
  const hours = { user_id: person.id, date: day, start: `${hour}:00`, end: `${hour + 1}:30` };
  return {
    logTime: () => person.role === 'internal' && phone.do(addTimeEntry(hours)),
    retry: () => refused && phone.do(retryEntry(refused.id)),
    dismiss: () => {
      if (!refused) return null;
      ledger.dismissed.add(refused.id);
      return phone.do(dismissEntry(refused.id));
    },
  };
};

/** One tap on a phone, through the actions that the screens call. The app may refuse it. */
export const tap = async (world, { phone, person }, { isQuick = false } = {}) => {
  const { dice, orderIds } = world;
  const open = orderIds.map((id) => phone.order(id)).filter((order) => order && isOpen(order));
  const order = dice.pick(open);
  const taps = { ...(order && orderTaps(world, phone, order)), ...otherTaps(world, phone, person) };
  const mayStart = order?.status === 'assigned' && order.assignee_id === person.id;
  const name =
    mayStart && dice.chance(0.7) ? 'start' : dice.weighted(isQuick ? QUICK_TAPS : ALL_TAPS);
  await attempt(taps[name]?.());
};

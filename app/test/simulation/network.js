import { randomUUID } from 'node:crypto';
import { sendHttp } from '../../src/utils/httpClient';
import { attempt, Problem } from '../../src/utils/Problem';
import { noSignal } from '../support/phone';

const FAULTS = {
  none: 70,
  lostRequest: 4,
  lostReply: 7,
  duplicate: 4,
  lateArrival: 3,
  serverError: 2,
  unauthorized: 1,
  killedBeforeReply: 2,
  meanwhile: 7,
};

const idField = (request) => ['id', 'change_id'].find((field) => request.data?.[field]);

/** The network of a run. It disturbs requests until `world.isCalm`, and notes what the server took. */
export const createNetwork = (world, { ignoreRetryIds }) => {
  const sentIds = new Set();
  const delayed = [];

  const deliver = async (request, session) => {
    const field = idField(request);
    const id = request.data?.[field];
    // With a new id on each retry, the server behaves as one that took no notice of them.
    const isDisguised = ignoreRetryIds && id && sentIds.has(id);
    sentIds.add(id);
    const data = isDisguised ? { ...request.data, [field]: randomUUID() } : request.data;
    const answer = await sendHttp({ ...request, data }, session);
    world.ledger.accepted.add(id);
    return answer;
  };

  const forPhone = (phone, tapMeanwhile) => async (request, session) => {
    const fault = world.isCalm ? 'none' : world.dice.weighted(FAULTS);
    world.count(fault);
    if (fault === 'unauthorized') throw new Problem('not_signed_in', { status: 401 });
    if (fault === 'serverError') throw new Problem('server_error', { status: 500 });
    if (fault === 'lateArrival') delayed.push([request, session]);
    if (fault === 'lostRequest' || fault === 'lateArrival') return noSignal();
    if (fault === 'duplicate') await attempt(deliver(request, session));
    const { data, error } = await attempt(deliver(request, session));
    if (error?.status >= 500) world.ledger.serverErrors.push(`${request.url}: ${error.message}`);
    if (fault === 'lostReply') return noSignal();
    if (fault === 'killedBeforeReply') phone.kill();
    if (fault === 'meanwhile') await tapMeanwhile();
    if (error) throw error;
    return data;
  };

  /** Lets the requests arrive whose senders gave up on them long ago. */
  const releaseDelayed = async () => {
    for (const [request, session] of delayed.splice(0)) await attempt(deliver(request, session));
  };

  return { forPhone, releaseDelayed };
};

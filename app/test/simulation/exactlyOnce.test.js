import { withStandIn } from '../support/standIn';
import { runSeed, staffFirm } from './runSeed';

// SEEDS=1-10000 runs a range, and SEEDS=417 one seed again.
const [FIRST, LAST = FIRST] = (process.env.SEEDS ?? '1-40').split('-').map(Number);
const SEEDS_PER_FIRM = 10;
const TIME_LIMIT_MS = 180_000 + (LAST - FIRST) * 10_000;

const standIn = withStandIn();

const runSeeds = async (first, last, options) => {
  const tally = {};
  let staffed;
  for (let seed = first; seed <= last; seed += 1) {
    if ((seed - first) % SEEDS_PER_FIRM === 0) staffed = await staffFirm(standIn);
    await runSeed(staffed, seed, tally, options).catch((error) => {
      throw new Error(`Seed ${seed}: ${error.message}`, { cause: error });
    });
  }
  return tally;
};

test(
  'every confirmed write is on the server exactly once, or under Needs attention',
  async () => {
    const tally = await runSeeds(FIRST, LAST);
    if (process.env.SEEDS) return console.info(tally);
    // The default seeds must between them meet each kind of trouble, or they would prove little.
    const faults = ['lostRequest', 'lostReply', 'duplicate', 'lateArrival', 'unauthorized'];
    const outcomes = ['completed', 'kept_aside', 'not_enough_stock', 'signature_outdated'];
    return expect(Object.keys(tally)).toEqual(expect.arrayContaining([...faults, ...outcomes]));
  },
  TIME_LIMIT_MS,
);

test('the simulation fails when retry ids are ignored', async () => {
  await expect(runSeeds(1, 10, { ignoreRetryIds: true })).rejects.toThrow(/^Seed \d+: Doubled/);
});

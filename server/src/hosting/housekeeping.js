import { purgeInvites } from '../accounts/invites.js';
import { purgeFailures } from '../accounts/passwords.js';
import { purgeSessions } from '../accounts/sessions.js';
import { finishImports } from '../import/finishImports.js';

const EVERY_MS = 15_000;

const CHORES = [finishImports, purgeSessions, purgeInvites, purgeFailures];

/**
 * Does what no request asks for: once before it resolves, and then now and again until the function
 * that it gives is called. A chore that fails, as on a full disk, is logged and waits for its next turn.
 */
export const keepHouse = async (db, log) => {
  let timer;
  let isStopped = false;
  const round = async (isStart) => {
    for (const chore of CHORES) {
      if (isStopped) return;
      await chore(db, { log, isStart }).catch((err) => log.error({ err }, `${chore.name} failed`));
    }
    timer = setTimeout(round, EVERY_MS).unref();
  };
  await round(true);
  return async () => {
    isStopped = true;
    clearTimeout(timer);
  };
};

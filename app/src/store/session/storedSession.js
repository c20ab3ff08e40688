import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { clearViewedFiles } from '../../services/files/FileService';
import { loadEntries } from '../../services/offline/outboxStorage';
import { attempt } from '../../utils/Problem';
import { accountChanged, ownerOf, sessionClosed, sessionOpened } from './sessionSlice';

const SESSION_KEY = 'session';

/**
 * Runs `task(owner)` as the only writer to the device's storage. It is skipped if the sign-in that
 * asked for it has ended by its turn, so one user's data can never land under another's name.
 */
export const asStorageWriter =
  (task) =>
  (_, getState, { writeInTurn }) => {
    const { session } = getState();
    return writeInTurn(() =>
      session.token && session.token === getState().session.token
        ? task(ownerOf(session))
        : undefined,
    );
  };

const open =
  (session) =>
  async (dispatch, _, { storage, cacheStorage }) => {
    const owner = ownerOf(session);
    // The server has all that the cache has, so a cache that cannot be read is no loss.
    const cache = await cacheStorage.load(owner).catch(() => undefined);
    dispatch(sessionOpened({ session, cache, entries: await loadEntries(storage, owner) }));
  };

export const restoreSession =
  () =>
  (dispatch, _, { storage, writeInTurn }) =>
    writeInTurn(async () => {
      // A browser may deny all storage. Signing in then says so, which beats a splash for ever.
      const session = await storage.read(SESSION_KEY).catch(() => null);
      await dispatch(session?.token ? open(session) : sessionClosed({ server: session?.server }));
    });

/** Tabs of one browser share a sign-in. Takes on the stored one, if it is not this tab's. */
export const followStoredSession =
  () =>
  async (dispatch, getState, { storage, writeInTurn }) => {
    const isOwn = async () =>
      ((await storage.read(SESSION_KEY))?.token ?? null) === getState().session.token;
    if (!(await writeInTurn(isOwn))) await dispatch(restoreSession());
  };

const clearCaches = async (cacheStorage, owner) => {
  await cacheStorage.clear(owner);
  clearViewedFiles();
};

export const beginSession =
  (session) =>
  (dispatch, getState, { storage, cacheStorage, writeInTurn }) =>
    writeInTurn(async () => {
      const previous = getState().session;
      if (previous.token) await clearCaches(cacheStorage, ownerOf(previous));
      await storage.write([[SESSION_KEY, session]]);
      await dispatch(open(session));
    });

// Another browser tab may have signed in since, and its stored session must stay.
const rewriteOwn = async (storage, token, session) => {
  const isOwn = (await storage.read(SESSION_KEY))?.token === token;
  if (isOwn) await attempt(storage.write([[SESSION_KEY, session]]));
};

export const updateAccount =
  (account) =>
  (dispatch, getState, { storage }) =>
    dispatch(
      asStorageWriter(async () => {
        const { server, token, user, company } = getState().session;
        const known = { user, company };
        const latest = copyWithStructuralSharing(known, account);
        if (latest === known) return;
        dispatch(accountChanged(latest));
        await rewriteOwn(storage, token, { server, token, ...latest });
      }),
    );

/** Clears the cache. The outbox stays on the device, for its author's next sign-in. */
export const endSession =
  (reason) =>
  (dispatch, getState, { storage, cacheStorage }) =>
    dispatch(
      asStorageWriter(async (owner) => {
        const { server, token } = getState().session;
        await clearCaches(cacheStorage, owner);
        await rewriteOwn(storage, token, { server });
        dispatch(sessionClosed({ server, reason }));
      }),
    );

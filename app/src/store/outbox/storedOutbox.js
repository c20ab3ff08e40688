import { eraseEntries, loadEntries, storeEntry } from '../../services/offline/outboxStorage';
import { isFinish, isWaiting, replacedBy } from '../../services/offline/sendingOrder';
import { newId } from '../../utils/ids';
import { asStorageWriter } from '../session/storedSession';
import { entriesRemoved, entriesSet, selectEntries } from './outboxSlice';

/**
 * The one way to change the outbox. `task` gets `{ add, put, remove }`, each of which changes the
 * device's storage first and the screen second. Tasks run in turn, so each sees the last one's work.
 */
export const editOutbox =
  (task) =>
  (dispatch, getState, { storage, signatures }) =>
    dispatch(
      asStorageWriter((owner) => {
        const put = async (entry) => {
          await storeEntry(storage, owner, entry);
          dispatch(entriesSet([entry]));
        };

        const remove = async (entries) => {
          if (!entries.length) return;
          const ids = entries.map((entry) => entry.id);
          await eraseEntries(storage, owner, ids);
          dispatch(entriesRemoved(ids));
          await Promise.all(entries.filter(isFinish).map((entry) => signatures.remove(entry.id)));
        };

        const add = async ({ id = newId(), type, order, details = {} }) => {
          const earlier = selectEntries(getState());
          const entry = {
            id,
            type,
            // The clock orders two tabs' entries. The count keeps the order if the clock is set back.
            sequence: Math.max(Date.now(), (earlier.at(-1)?.sequence ?? 0) + 1),
            queuedAt: new Date().toISOString(),
            orderId: order?.id ?? null,
            orderNumber: order?.number ?? null,
            details,
            status: 'waiting',
          };
          await put(entry);
          await remove(replacedBy(entry, earlier));
          return entry;
        };

        return task({ add, put, remove });
      }),
    );

/** Picks up what another browser tab has queued, sent or dismissed. */
export const reloadOutbox =
  () =>
  (dispatch, getState, { storage }) =>
    dispatch(
      asStorageWriter(async (owner) => {
        const stored = await loadEntries(storage, owner);
        const known = new Map(selectEntries(getState()).map((entry) => [entry.id, entry]));
        const changed = stored.filter(
          (entry) => JSON.stringify(entry) !== JSON.stringify(known.get(entry.id)),
        );
        for (const { id } of stored) known.delete(id);
        const gone = [...known.values()].filter((entry) => entry.status !== 'sent');
        // What was waiting has been sent, and stays in sight until this tab's own sync shows it.
        const sent = gone.filter(isWaiting).map((entry) => ({ ...entry, status: 'sent' }));
        const dismissed = gone.filter((entry) => !isWaiting(entry)).map((entry) => entry.id);
        if (changed.length || sent.length) dispatch(entriesSet([...changed, ...sent]));
        if (dismissed.length) dispatch(entriesRemoved(dismissed));
      }),
    );

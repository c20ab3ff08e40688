/** What happened in a run, written down apart from the app, to hold the end state against. */
export const createLedger = () => ({
  // Every write that a screen showed as saved, by id, in the order in which it was made.
  confirmed: new Map(),
  // Ids that stood under Needs attention at some time, and those that their author then dismissed.
  refused: new Set(),
  dismissed: new Set(),
  // Ids to which the server answered with success, whether or not the answer got through.
  accepted: new Set(),
  officeWrites: new Set(),
  shownToSigner: new Map(),
  serverErrors: [],
});

/** Notes each outbox entry as it appears on a phone's screen. Call it again after a restart. */
export const watchOutbox = (ledger, { phone, person }) => {
  const note = () => {
    for (const entry of phone.outbox) {
      if (!ledger.confirmed.has(entry.id))
        ledger.confirmed.set(entry.id, { ...entry, person, phone });
      if (entry.problem) ledger.refused.add(entry.id);
    }
  };
  note();
  phone.store.subscribe(note);
};

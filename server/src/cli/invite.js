import { inviteByEmail, inviteUrl } from '../accounts/invites.js';
import { resolveAddress } from '../hosting/address.js';
import { openStore } from './store.js';

export const invite = async (email, options) => {
  const address = await resolveAddress(options);
  const db = await openStore(options);
  const made = await inviteByEmail(db, { email, companyId: options.company });
  await db.destroy();
  console.log(inviteUrl(options.publicUrl ?? address.urlAt(options.port), made));
};
